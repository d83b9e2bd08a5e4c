import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormatPrice } from './useFormatPrice';

const APPEARANCES = {
  rise: { sign: '+', color: 'brand' },
  fall: { sign: '−', color: 'danger' },
  flat: { sign: '', color: 'tertiary' },
} as const;

interface RateChangeProps {
  change: Schemas['Rate']['change'];
  hasAmount?: boolean;
}

export function RateChange({ change, hasAmount = false }: RateChangeProps) {
  const { formatNumber } = useFormatters();
  const formatPrice = useFormatPrice();
  if (!change) return null;
  const { amountVnd, percent } = change;
  const { sign, color } = APPEARANCES[amountVnd === 0 ? 'flat' : amountVnd > 0 ? 'rise' : 'fall'];
  const percentText = `${sign}${formatNumber(Math.abs(percent), 2)}%`;
  return (
    <Text variant="caption" color={color}>
      {hasAmount ? `${sign}${formatPrice(Math.abs(amountVnd))} ₫ (${percentText})` : percentText}
    </Text>
  );
}
