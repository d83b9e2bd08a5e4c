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
import { DayRow } from './DayRow';
import { TodaySummary } from './TodaySummary';
import { useForecast } from './useForecast';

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
