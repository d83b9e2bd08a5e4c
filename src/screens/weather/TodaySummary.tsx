import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import { ConditionIcon } from './ConditionIcon';
import { useForecast } from './useForecast';
import { useWeatherText } from './useWeatherText';

interface SummaryRowProps {
  icon: ReactNode;
  title: string;
  caption: string;
  children?: ReactNode;
}

export function SummaryRow({ icon, title, caption, children }: SummaryRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon}
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface TodaySummaryProps {
  city: Schemas['City'];
  /** For a row of a list: smaller, and without the chance of rain. */
  isCompact?: boolean;
}

/** A city's name with today's forecast, or with the reason that there is none. */
export function TodaySummary({ city, isCompact = false }: TodaySummaryProps) {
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
        caption={t(`weather.absence.${absenceReason}`)}
      />
    );
  }
  return (
    <SummaryRow
      icon={<ConditionIcon condition={today.condition} size={iconSize} />}
      title={title}
      caption={describeDay(isCompact ? { ...today, rainChance: null } : today)}
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant={isCompact ? 'rowTitle' : 'figure'}>{formatTemperature(today.maxC)}</Text>
        <Text color="tertiary">/ {formatTemperature(today.minC)}</Text>
      </View>
    </SummaryRow>
  );
}
