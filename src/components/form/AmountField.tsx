import { useFormatters } from '../../hooks/useFormatters';
import { parseAmount } from '../../lib/fieldValidation';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  formatAmount?: (amount: number) => string;
}

/** Keeps the text as typed and shows the amount that `parseAmount` reads, if that looks different. */
export function AmountField({ formatAmount, hint, ...props }: AmountFieldProps) {
  const { formatNumber } = useFormatters();
  const amount = parseAmount(props.value) ?? NaN;
  const amountText = Number.isNaN(amount) ? props.value : (formatAmount ?? formatNumber)(amount);
  const parsedText = amountText === props.value ? hint : `= ${amountText}`;
  return <TextField inputMode="numeric" hint={parsedText} {...props} />;
}
