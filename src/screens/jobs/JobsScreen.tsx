import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListJobsInfiniteQuery } from '../../api/jobs';
import type { Schemas } from '../../api/types';
import { FilterBar } from '../../components/filters/FilterBar';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { JobRow } from './JobRow';
import { useJobFilters } from './useJobFilters';
import { useJobKindOptions } from './useJobKindOptions';

const renderJob = (job: Schemas['JobSummary']) => <JobRow job={job} />;

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const kindOptions = useJobKindOptions();
  const [kind, setKind] = useState<Schemas['JobKind']>('japanese');
  const { params, q, isFiltered, clearAll, barProps } = useJobFilters();
  const query = usePagedQuery(
    q ? null : ['jobs', kind, params],
    useListJobsInfiniteQuery({ ...params, kind, q }),
  );

  return (
    <Screen title={t('jobs.title')}>
      <View className="px-4 pb-2">
        <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
      </View>
      <FilterBar {...barProps} />
      <PagedList
        // Another result starts at its first row.
        key={JSON.stringify([kind, params])}
        query={query}
        getKey={(job) => job.id}
        renderItem={renderJob}
        hasFloatingButton
        empty={
          isFiltered ? (
            <NoMatchState onClear={clearAll} />
          ) : (
            <EmptyState
              icon={BriefcaseBusiness}
              title={t('jobs.empty')}
              message={t(`jobs.emptyHints.${kind}`)}
            />
          )
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('jobs.newJob')}
        onPress={() => runMemberAction(() => navigation.navigate('JobForm', { kind }))}
      />
    </Screen>
  );
}
