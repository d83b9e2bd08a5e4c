import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { OutdatedLabel } from './QuoteAge';
import { RateChange } from './RateChange';
import { useFormatPrice } from './useFormatPrice';

type Rate = Schemas['Rate'];

const PRICE_COLUMN = 'min-w-[100px] items-end';

function RateRow({ rate }: { rate: Rate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatPrice = useFormatPrice();
  const name = t(`rates.names.${rate.code}`);
  const isGold = rate.unit === 'tael';
  return (
    <Touchable
      onPress={() => navigation.navigate('Rate', { code: rate.code })}
      className="mx-4 min-h-16 justify-center gap-0.5 border-b border-border py-2.5"
    >
      {/* Without room beside the name, the prices wrap below it. */}
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <View className={isGold ? 'grow basis-28' : 'grow basis-16'}>
          <Text weight="semibold">{isGold ? name : rate.code}</Text>
          {!isGold && (
            <Text variant="caption" color="tertiary">
              {name}
            </Text>
          )}
        </View>
        <View className="flex-row gap-2">
          <View className={PRICE_COLUMN}>
            <Text weight="semibold">{formatPrice(rate.buyVnd)}</Text>
            <RateChange change={rate.change} />
          </View>
          <View className={PRICE_COLUMN}>
            <Text color="secondary">{formatPrice(rate.sellVnd)}</Text>
          </View>
        </View>
      </View>
      <OutdatedLabel at={rate.at} />
    </Touchable>
  );
}

/** Those of `rates` that have this unit, under a heading. */
export function RateTable({ rates, unit }: { rates: Rate[]; unit: Rate['unit'] }) {
  const { t } = useTranslation();
  const rows = rates.filter((rate) => rate.unit === unit);
  if (rows.length === 0) return null;
  return (
    <View className="mt-5">
      <Text role="heading" variant="sectionTitle" className="px-4">
        {t(`rates.groups.${unit}`)}
      </Text>
      <View className="mx-4 flex-row items-end gap-2 border-b border-border pb-1.5">
        <Text variant="caption" color="tertiary" className="flex-1">
          {t(`rates.units.${unit}`)}
        </Text>
        {(['buy', 'sell'] as const).map((side) => (
          <View key={side} className={PRICE_COLUMN}>
            <Text variant="caption" color="tertiary">
              {t(`rates.${side}`)}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((rate) => (
        <RateRow key={rate.code} rate={rate} />
      ))}
    </View>
  );
}
