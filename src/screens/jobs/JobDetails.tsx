import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorLink } from '../../components/content/Author';
import { usePostCaption } from '../../components/content/usePostCaption';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { getVacancy } from '../../lib/vacancy';
import { useLanguage } from '../../store/hooks';
import { LookupText } from '../dictionary/LookupText';
import { ContactRow } from './JobContact';
import { JobTags } from './JobTags';
import { VacancyHeader } from './vacancy/VacancyHeader';

export function JobDetails({ job }: { job: Schemas['Job'] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const caption = usePostCaption(job);
  return (
    <>
      <VacancyHeader
        title={job.title}
        wages={job}
        vacancy={getVacancy(job)}
        tags={<JobTags job={job} />}
      />
      <DetailRow icon={Building} label={t('jobs.fields.employer')} value={job.employer} />
      <DetailRow
        icon={MapPin}
        label={t('jobs.fields.workplace')}
        value={`${getLocalName(job.region, language)} · ${job.workplace}`}
      />
      <DetailRow
        icon={Calendar}
        label={t('jobs.fields.expiresAt')}
        value={formatDate(job.expiresAt)}
      />
      {job.contact !== null && job.contactLink && (
        <ContactRow contact={job.contact} link={job.contactLink} />
      )}
      <Notice
        tone="warning"
        icon={ShieldAlert}
        message={t('jobs.scamWarning')}
        className="mx-4 mt-2"
      />
      {job.description !== '' && <SectionTitle title={t('jobs.fields.description')} />}
      <View className="gap-4 px-4">
        <LookupText variant="prose">{job.description}</LookupText>
        <AuthorLink author={job.author} caption={caption} />
      </View>
    </>
  );
}
