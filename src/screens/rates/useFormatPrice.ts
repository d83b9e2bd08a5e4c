import { useFormatters } from '../../hooks/useFormatters';

/** Returns `formatPrice`, which shows every stored decimal place: 26.120, 176,90 or 18,1234. */
export function useFormatPrice() {
  const { formatNumber } = useFormatters();
  return (priceVnd: number) => formatNumber(priceVnd, Number.isInteger(priceVnd) ? 0 : 2, 4);
}

/** Returns `formatQuote`, which gives the `buy` and `sell` values of a translated text. */
export function useFormatQuote() {
  const formatPrice = useFormatPrice();
  return ({ buyVnd, sellVnd }: { buyVnd: number; sellVnd: number }) => ({
    buy: formatPrice(buyVnd),
    sell: formatPrice(sellVnd),
  });
}
