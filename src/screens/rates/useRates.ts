import { useListRatesQuery } from '../../api/rates';
import type { Schemas } from '../../api/types';
import { useCachedQuery } from '../../hooks/useCachedQuery';

const POLLING_OPTIONS = { pollingInterval: 10 * 60 * 1000, skipPollingIfUnfocused: true };

export function useRates() {
  const query = useCachedQuery(['rates'], useListRatesQuery(undefined, POLLING_OPTIONS));
  const findRate = (code: Schemas['RateCode'] | null) =>
    query.data?.items.find((rate) => rate.code === code);
  return { query, findRate };
}
