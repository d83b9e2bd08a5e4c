import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import { ConditionIcon } from './ConditionIcon';
import { SummaryRow } from './SummaryRow';
import { useForecast } from './useForecast';
import { useWeatherText } from './useWeatherText';

interface TodaySummaryProps {
  city: Schemas['City'];
  tagLabel?: string;
  /** For a row of a list: smaller, and without the chance of rain. */
  isCompact?: boolean;
}

/** A city's name with today's forecast, or with the reason that there is none. */
export function TodaySummary({ city, tagLabel, isCompact = false }: TodaySummaryProps) {
  const { t } = useTranslation();
  const { describeDay, formatTemperature } = useWeatherText();
  const { today, absenceReason } = useForecast(city.id);
  const title = getLocalName(city, useLanguage());
  const iconSize = isCompact ? 28 : 38;

  if (!today) {
    return (
      <SummaryRow
        icon={<Icon source={CloudOff} size={iconSize} color="tertiary" />}
        title={title}
        tagLabel={tagLabel}
        caption={t(`weather.absence.${absenceReason}`)}
      />
    );
  }
  return (
    <SummaryRow
      icon={<ConditionIcon condition={today.condition} size={iconSize} />}
      title={title}
      tagLabel={tagLabel}
      caption={describeDay(isCompact ? { ...today, rainChance: null } : today)}
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant={isCompact ? 'rowTitle' : 'figure'}>{formatTemperature(today.maxC)}</Text>
        <Text color="tertiary">/ {formatTemperature(today.minC)}</Text>
      </View>
    </SummaryRow>
  );
}
