import type { StaticScreenProps } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetRateHistoryQuery } from '../../api/rates';
import type { Schemas } from '../../api/types';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/states/EmptyState';
import { PendingState, QueryScrollView } from '../../components/states/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useCachedQuery, type CachedQuery } from '../../hooks/useCachedQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { EditRateButton } from './EditRateButton';
import { CHART_HEIGHT } from './HistoryChart';
import { OutdatedLabel, UpdateTime } from './QuoteAge';
import { RateChange } from './RateChange';
import { RateHistory } from './RateHistory';
import { useFormatPrice } from './useFormatPrice';
import { useRates } from './useRates';

function NewestQuote({ rate }: { rate: Schemas['Rate'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPrice = useFormatPrice();
  const unit = rate.unit === 'tael' ? t('rates.oneTael') : `1 ${rate.code}`;
  return (
    <View className="gap-0.5 px-4 pb-2">
      <Text variant="caption" color="tertiary">
        {t('rates.buy')} · {unit}
      </Text>
      <Text variant="figure">{formatPrice(rate.buyVnd)} ₫</Text>
      {rate.change && (
        <View className="flex-row flex-wrap gap-x-1.5">
          <RateChange change={rate.change} hasAmount />
          <Text variant="caption" color="tertiary">
            {t('rates.changeSince', { date: formatDate(rate.change.since) })}
          </Text>
        </View>
      )}
      <Text color="secondary" className="py-1.5">
        {t('rates.sell')} <Text weight="semibold">{formatPrice(rate.sellVnd)} ₫</Text>
      </Text>
      <UpdateTime at={rate.at} />
      <OutdatedLabel at={rate.at} />
    </View>
  );
}

function HistorySection({ query }: { query: CachedQuery<Schemas['RateHistory']> }) {
  const { t } = useTranslation();
  if (!query.data) {
    const skeleton = (
      <SkeletonGroup>
        <View className="px-4">
          <SkeletonBlock width="100%" height={CHART_HEIGHT} />
        </View>
      </SkeletonGroup>
    );
    return <PendingState query={query} skeleton={skeleton} />;
  }
  if (query.data.items.length > 0) return <RateHistory history={query.data} />;
  return (
    <EmptyState
      icon={ChartLine}
      title={t('rates.chart.empty')}
      message={t('rates.chart.emptyHint')}
    />
  );
}

export function RateScreen({ route }: StaticScreenProps<{ code: Schemas['RateCode'] }>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const { query, findRate } = useRates();
  const historyQuery = useCachedQuery(['rateHistory', code], useGetRateHistoryQuery(code));
  const rate = findRate(code);
  const refetch = () => Promise.all([query.refetch(), historyQuery.refetch()]);
  const error = query.error ?? (historyQuery.data && historyQuery.error);

  return (
    <Screen title={t(`rates.names.${code}`)} actions={<EditRateButton code={code} />}>
      <QueryScrollView query={{ ...query, error, refetch }}>
        {() => (
          <>
            {rate && <NewestQuote rate={rate} />}
            <SectionTitle title={t('rates.chart.title')} />
            <HistorySection query={historyQuery} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
