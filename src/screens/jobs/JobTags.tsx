import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Tag } from '../../components/Tag';

export function JobTags({ job }: { job: Schemas['JobSummary'] }) {
  const { t } = useTranslation();
  return (
    <>
      {job.japaneseLevel && <Tag tone="brand" label={job.japaneseLevel} />}
      <Tag label={t(`jobs.employmentTypes.${job.employmentType}`)} />
    </>
  );
}
