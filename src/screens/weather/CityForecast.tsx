import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import { ConditionIcon } from './ConditionIcon';
import { TodaySummary } from './TodaySummary';
import { useForecast, type UpcomingDay } from './useForecast';
import { useWeatherText } from './useWeatherText';

function DayRow({ day }: { day: UpcomingDay }) {
  const { t } = useTranslation();
  const { formatDayName, formatShortDate, formatTemperature } = useWeatherText();
  return (
    <View accessible className="flex-row items-center gap-2.5 border-t border-border py-2">
      <View className="min-w-[68px]">
        <Text variant="label">{formatDayName(day.date, day.daysAhead)}</Text>
        <Text variant="caption" color="tertiary">
          {formatShortDate(day.date)}
        </Text>
      </View>
      <ConditionIcon condition={day.condition} size={24} />
      <View className="flex-1">
        <Text variant="caption">{t(`weather.conditions.${day.condition}`)}</Text>
        {day.rainChance !== null && (
          <Text variant="caption" color={day.rainChance >= 50 ? 'info' : 'tertiary'}>
            {t('weather.rainChance', { percent: day.rainChance })}
          </Text>
        )}
      </View>
      <Text color="tertiary">
        <Text weight="semibold">{formatTemperature(day.maxC)}</Text> / {formatTemperature(day.minC)}
      </Text>
    </View>
  );
}

export function CityForecast({ city }: { city: Schemas['City'] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const { query, days } = useForecast(city.id);

  function renderForecast({ updatedAt }: Schemas['Forecast']) {
    if (days.length === 0 || !updatedAt) {
      return (
        <EmptyState
          icon={CloudOff}
          title={t('weather.noForecast', { city: getLocalName(city, language) })}
          message={t('weather.noForecastHint')}
        />
      );
    }
    return (
      <Card className="mx-4 mt-1">
        <View className="pb-3">
          <TodaySummary city={city} />
        </View>
        {days.map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
        <Text variant="caption" color="tertiary" className="border-t border-border pt-3">
          {t('weather.updatedAt', { time: formatDateTime(updatedAt) })}
        </Text>
      </Card>
    );
  }

  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} thumbnailSize={40} />}>
      {renderForecast}
    </QueryView>
  );
}
