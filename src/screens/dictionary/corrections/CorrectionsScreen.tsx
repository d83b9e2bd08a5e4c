import BookCheck from 'lucide-react-native/icons/book-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListCorrectionsInfiniteQuery, type Correction } from '../../../api/dictionary';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { CorrectionRow } from './CorrectionRow';

const STATUSES = ['pending', 'accepted', 'rejected'] as const;

export function CorrectionsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Correction['status']>('pending');
  const query = usePagedQuery(['corrections', status], useListCorrectionsInfiniteQuery(status));
  const options = STATUSES.map((value) => ({
    value,
    label: t(`dictionary.corrections.statuses.${value}`),
  }));

  return (
    <Screen title={t('dictionary.corrections.title')}>
      <View className="px-4 pb-1">
        <SegmentedControl options={options} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={query}
        getKey={({ id }) => id}
        renderItem={(correction) => <CorrectionRow key={correction.id} correction={correction} />}
        empty={
          <EmptyState
            icon={BookCheck}
            title={t('dictionary.corrections.empty')}
            message={t('dictionary.corrections.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
