import { isConnectionError } from '../../api/requestError';
import type { Schemas } from '../../api/types';
import { useGetForecastQuery } from '../../api/weather';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useNow } from '../../hooks/useNow';

const DAY_MS = 24 * 60 * 60 * 1000;
const POLLING_OPTIONS = { pollingInterval: 30 * 60 * 1000, skipPollingIfUnfocused: true };

export interface UpcomingDay extends Readonly<Schemas['ForecastDay']> {
  /** 0 for the city's today. */
  daysAhead: number;
}

/** `days` leaves out those that have ended in the city, also from a cached response. */
export function useForecast(cityId: string) {
  const query = useCachedQuery(['forecast', cityId], useGetForecastQuery(cityId, POLLING_OPTIONS));
  const now = useNow();
  const days = (query.data?.days ?? [])
    .map((day): UpcomingDay => ({
      ...day,
      daysAhead: Math.ceil((Date.parse(day.endsAt) - now.getTime()) / DAY_MS) - 1,
    }))
    .filter(({ daysAhead }) => daysAhead >= 0);
  const failure = isConnectionError(query.error) ? 'offline' : 'failed';
  return {
    query,
    days,
    today: days.find(({ daysAhead }) => daysAhead === 0),
    /** Why `today` is missing. */
    absenceReason: query.error ? failure : query.data ? 'noData' : 'loading',
  } as const;
}
