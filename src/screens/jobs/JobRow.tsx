import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Schemas } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { getVacancy } from '../../lib/vacancy';
import { useLanguage } from '../../store/hooks';
import { JobTags } from './JobTags';
import { VacancyRow } from './vacancy/VacancyRow';

export const JobRow = memo(function JobRow({ job }: { job: Schemas['JobSummary'] }) {
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatRelativeTime } = useFormatters();
  return (
    <VacancyRow
      title={job.title}
      subtitle={`${getLocalName(job.region, language)} · ${job.employer}`}
      wages={job}
      vacancy={getVacancy(job)}
      tags={<JobTags job={job} />}
      caption={formatRelativeTime(job.createdAt)}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
});
