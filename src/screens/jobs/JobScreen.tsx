import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useDeleteJobMutation, useGetJobQuery, useSetJobStatusMutation } from '../../api/jobs';
import type { Schemas } from '../../api/types';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { Screen } from '../../components/Screen';
import { QueryScrollView } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getVacancy } from '../../lib/vacancy';
import { ContactBar } from './JobContact';
import { JobDetails } from './JobDetails';
import { useStatusActions } from './vacancy/useStatusActions';

function JobActions({ job }: { job: Schemas['Job'] }) {
  const navigation = useNavigation();
  const [setJobStatus] = useSetJobStatusMutation();
  const [deleteJob] = useDeleteJobMutation();
  const statusActions = useStatusActions(getVacancy(job), (status) =>
    setJobStatus({ id: job.id, status }).unwrap(),
  );
  const target = { targetType: 'job', targetId: job.id } as const;
  return (
    <>
      <SaveButton {...target} isSaved={job.isSaved} />
      <ContentMenuButton
        {...target}
        author={job.author}
        isHidden={job.status === 'hidden'}
        authorActions={statusActions}
        onEdit={() => navigation.navigate('JobForm', { job })}
        onDelete={() => deleteJob(job.id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}

export function JobScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useCachedQuery(['job', id], useGetJobQuery(id));
  const job = query.data;
  return (
    <Screen actions={job && <JobActions job={job} />}>
      <QueryScrollView query={query}>{(data) => <JobDetails job={data} />}</QueryScrollView>
      {job?.contactLink && getVacancy(job).status === 'open' && (
        <ContactBar link={job.contactLink} />
      )}
    </Screen>
  );
}
