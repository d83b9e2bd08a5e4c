import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useListReportedItemsInfiniteQuery } from '../../api/moderation';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ReportedItemRow } from './ReportedItemRow';

export function ReportQueueScreen() {
  const { t } = useTranslation();
  // The queue holds private messages, so it is not stored on the phone.
  const query = usePagedQuery(null, useListReportedItemsInfiniteQuery());
  return (
    <Screen title={t('moderation.screens.ReportQueue')}>
      <PagedList
        query={query}
        getKey={(item) => item.target.targetId}
        renderItem={(item) => <ReportedItemRow item={item} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.noReports')}
            message={t('moderation.noReportsHint')}
          />
        }
      />
    </Screen>
  );
}
