import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import type { FieldProps } from '../../../hooks/useForm';

const STATUS_FILTERS = ['open', 'closed', 'any'] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export function toStatusParam(filter: StatusFilter) {
  return filter === 'any' ? undefined : filter;
}

export function StatusFilterField(field: FieldProps<StatusFilter>) {
  const { t } = useTranslation();
  const options = STATUS_FILTERS.map((value) => ({
    value,
    label: t(`jobs.vacancy.statusFilters.${value}`),
  }));
  return <ChoiceField {...field} label={t('jobs.vacancy.status')} options={options} />;
}
