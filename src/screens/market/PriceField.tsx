import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/form/AmountField';
import type { TextFieldProps } from '../../components/form/TextField';
import { useFormatters } from '../../hooks/useFormatters';

export type Currency = 'JPY' | 'VND';

export function useFormatPrice() {
  const { formatYen, formatDong } = useFormatters();
  return (amount: number, currency: Currency) =>
    currency === 'JPY' ? formatYen(amount) : formatDong(amount);
}

export function PriceField({ currency, ...props }: TextFieldProps & { currency: Currency }) {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (
    <AmountField
      suffix={t(`market.units.${currency}`)}
      formatAmount={(amount) => formatPrice(amount, currency)}
      {...props}
    />
  );
}
