import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { convertYenToDong } from '../../lib/exchange';
import { useRates } from './useRates';

const SIGNIFICANT_DIGIT_COUNT = 3;

/** The approximate đồng value of a whole yen amount. Renders nothing without a rate. */
export function DongEstimate({ yenAmount }: { yenAmount: number }) {
  const { formatDong } = useFormatters();
  const rate = useRates().findRate('JPY');
  if (!rate || !Number.isInteger(yenAmount) || yenAmount <= 0) return null;
  const dongAmount = convertYenToDong(yenAmount, rate.buyVnd);
  return (
    <Text variant="caption" color="tertiary">
      ≈ {formatDong(Number(dongAmount.toPrecision(SIGNIFICANT_DIGIT_COUNT)))}
    </Text>
  );
}
