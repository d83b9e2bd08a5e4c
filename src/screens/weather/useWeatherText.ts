import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';

export function useWeatherText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeDay(day: Pick<Schemas['ForecastDay'], 'condition' | 'rainChance'>): string {
    const condition = t(`weather.conditions.${day.condition}`);
    if (day.rainChance === null) return condition;
    return t('weather.conditionWithRain', { condition, percent: day.rainChance });
  }

  function formatDayName(date: string, daysAhead: number): string {
    if (daysAhead > 1) return formatDate(date, 'EEEE');
    return t(daysAhead === 0 ? 'weather.today' : 'weather.tomorrow');
  }

  return {
    describeDay,
    formatDayName,
    formatShortDate: (date: string) => formatDate(date, t('weather.shortDatePattern')),
    formatTemperature: (celsius: number) => `${Math.round(celsius)}°`.replace('-', '−'),
  };
}
