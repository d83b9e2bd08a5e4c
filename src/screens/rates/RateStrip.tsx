import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError } from '../../api/requestError';
import type { Schemas } from '../../api/types';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { OutdatedLabel } from './QuoteAge';
import { RateChange } from './RateChange';
import { useRates } from './useRates';

const CODES = ['JPY', 'USD', 'GOLD_SJC'] as const;
const MILLION = 1_000_000;

/** With large text a column wraps. The negative margin hides the divider that starts each line. */
function StripRow({ renderCell }: { renderCell: (code: (typeof CODES)[number]) => ReactNode }) {
  return (
    <View className="overflow-hidden">
      <View className="-ml-2.5 flex-row flex-wrap gap-x-1.5 gap-y-2">
        {CODES.map((code) => (
          <View key={code} className="grow border-l border-border pl-[9px]">
            {renderCell(code)}
          </View>
        ))}
      </View>
    </View>
  );
}

function StripSkeleton() {
  return (
    <SkeletonGroup>
      <StripRow
        renderCell={() => (
          <View className="gap-1.5 py-1">
            <SkeletonBlock width={44} height={12} />
            <SkeletonBlock width={72} height={18} />
            <SkeletonBlock width={52} height={12} />
          </View>
        )}
      />
    </SkeletonGroup>
  );
}

function StripPrice({ rate }: { rate: Schemas['Rate'] }) {
  const { t } = useTranslation();
  const { formatDong, formatNumber } = useFormatters();
  const formatMillions = (priceVnd: number) => formatNumber(priceVnd / MILLION, 0, 1);
  const isGold = rate.unit === 'tael';
  return (
    <>
      <Text variant="rowTitle" weight="bold">
        {isGold
          ? t('rates.strip.goldPrices', {
              buy: formatMillions(rate.buyVnd),
              sell: formatMillions(rate.sellVnd),
            })
          : formatDong(rate.buyVnd)}
      </Text>
      {isGold ? (
        <Text variant="caption" color="tertiary">
          {t('rates.strip.goldUnit')}
        </Text>
      ) : (
        <RateChange change={rate.change} />
      )}
    </>
  );
}

/** Home's yen, dollar and gold quotes. */
export function RateStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, findRate } = useRates();
  if (!query.data && !query.error) return <StripSkeleton />;

  const [oldestTime] = CODES.flatMap((code) => findRate(code)?.at ?? []).sort();
  const failure = isConnectionError(query.error) ? 'offline' : 'failed';
  return (
    <Touchable onPress={() => navigation.navigate('Rates')} className="gap-1.5">
      <StripRow
        renderCell={(code) => {
          const rate = findRate(code);
          return (
            <>
              <Text variant="caption" color="tertiary">
                {t(`rates.strip.${code}`)}
              </Text>
              {rate ? <StripPrice rate={rate} /> : <Text color="tertiary">—</Text>}
            </>
          );
        }}
      />
      {oldestTime ? (
        <OutdatedLabel at={oldestTime} />
      ) : (
        <Text variant="caption" color="tertiary">
          {t(`rates.strip.${query.data ? 'empty' : failure}`)}
        </Text>
      )}
    </Touchable>
  );
}
