import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryScrollView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Converter } from './Converter';
import { EditRateButton } from './EditRateButton';
import { UpdateTime } from './QuoteAge';
import { RateTable } from './RateTable';
import { useRates } from './useRates';

export function RatesScreen() {
  const { t } = useTranslation();
  const { query, findRate } = useRates();
  const yenRate = findRate('JPY');

  function renderRates({ items }: Schemas['RateList']) {
    const newestTime = items
      .map(({ at }) => at)
      .sort()
      .at(-1);
    if (!newestTime) {
      return (
        <EmptyState
          icon={ChartLine}
          title={t('rates.empty')}
          message={t('rates.emptyHint')}
          action={{ label: t('rates.reload'), onPress: query.refetch }}
        />
      );
    }
    return (
      <>
        <View className="px-4 pb-2">
          <UpdateTime at={newestTime} />
        </View>
        {yenRate && <Converter rate={yenRate} />}
        <RateTable rates={items} unit="currency" />
        <RateTable rates={items} unit="tael" />
        <Text variant="caption" color="tertiary" className="px-4 pt-4">
          {t('rates.disclaimer')}
        </Text>
      </>
    );
  }

  return (
    <Screen title={t('rates.title')} actions={<EditRateButton />}>
      <QueryScrollView query={query} skeleton={<RowsSkeleton />}>
        {renderRates}
      </QueryScrollView>
    </Screen>
  );
}
