import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ConditionIcon } from './ConditionIcon';
import type { UpcomingDay } from './useForecast';
import { useWeatherText } from './useWeatherText';

const LIKELY_RAIN_PERCENT = 50;

function RainChance({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const color = percent >= LIKELY_RAIN_PERCENT ? 'info' : 'tertiary';
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon source={Droplet} size={12} color={color} />
      <Text variant="caption" color={color} aria-label={t('weather.rainChance', { percent })}>
        {percent}%
      </Text>
    </View>
  );
}

export function DayRow({ day }: { day: UpcomingDay }) {
  const { t } = useTranslation();
  const { formatDayName, formatShortDate, formatTemperature } = useWeatherText();
  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border py-2">
      <View className="w-[38px] items-center">
        <ConditionIcon condition={day.condition} size={24} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label">{formatDayName(day.date, day.daysAhead)}</Text>
          <Text variant="caption" color="tertiary">
            {formatShortDate(day.date)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" color="secondary">
            {t(`weather.conditions.${day.condition}`)}
          </Text>
          {day.rainChance !== null && <RainChance percent={day.rainChance} />}
        </View>
      </View>
      <Text color="tertiary">
        <Text weight="semibold">{formatTemperature(day.maxC)}</Text> / {formatTemperature(day.minC)}
      </Text>
    </View>
  );
}
