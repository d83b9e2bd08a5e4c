import type { SubscriptionOptions } from '@reduxjs/toolkit/query';
import { useListRatesQuery } from '../../api/rates';
import type { Schemas } from '../../api/types';
import { useCachedQuery } from '../../hooks/useCachedQuery';

type QueryOptions = SubscriptionOptions & { refetchOnMountOrArgChange?: number };

const POLLING_OPTIONS = { pollingInterval: 10 * 60 * 1000, skipPollingIfUnfocused: true };

export function useRates(options: QueryOptions = POLLING_OPTIONS) {
  const query = useCachedQuery(['rates'], useListRatesQuery(undefined, options));
  const findRate = (code: Schemas['RateCode'] | null) =>
    query.data?.items.find((rate) => rate.code === code);
  return { query, findRate };
}
