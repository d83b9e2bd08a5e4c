import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/form/AmountField';
import type { TextFieldProps } from '../../../components/form/TextField';
import { useFormatters } from '../../../hooks/useFormatters';

export function YenField(props: TextFieldProps) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  return <AmountField suffix={t('jobs.vacancy.yen')} formatAmount={formatYen} {...props} />;
}
