import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { Currency } from '../../lib/formatters';
import { AmountField } from './AmountField';
import type { TextFieldProps } from './TextField';

export function MoneyField({ currency, ...props }: TextFieldProps & { currency: Currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <AmountField
      suffix={t(`common.currencyUnits.${currency}`)}
      formatAmount={(amount) => formatMoney(amount, currency)}
      {...props}
    />
  );
}
