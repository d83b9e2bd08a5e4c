import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';

export type Prices = Pick<Schemas['ListingSummary'], 'priceJpy' | 'priceVnd'>;

/** The main price, then the price in đồng if the listing states both. 0 reads as free. */
export function usePriceTexts({ priceJpy, priceVnd }: Prices): [string, string?] {
  const { t } = useTranslation();
  const { formatYen, formatDong } = useFormatters();
  const dongText = priceVnd ? formatDong(priceVnd) : undefined;
  return priceJpy ? [formatYen(priceJpy), dongText] : [dongText ?? t('market.free')];
}
