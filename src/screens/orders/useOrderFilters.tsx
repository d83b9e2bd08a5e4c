import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import { useListOrderFieldsQuery } from '../../api/orders';
import type { Schemas } from '../../api/types';
import { useFilters, type FilterFieldsProps } from '../../components/filters/useFilters';
import { MoneyField } from '../../components/form/MoneyField';
import { PrefectureField } from '../../components/form/PrefectureField';
import { SelectField } from '../../components/form/SelectField';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { parseAmount } from '../../lib/fieldValidation';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import {
  StatusFilterField,
  toStatusParam,
  type StatusFilter,
} from '../jobs/vacancy/StatusFilterField';

interface OrderFilters {
  field: string | null;
  prefecture: Schemas['Region'] | null;
  minSalaryJpy: string;
  status: StatusFilter;
}

const DEFAULT_FILTERS: OrderFilters = {
  field: null,
  prefecture: null,
  minSalaryJpy: '',
  status: 'open',
};

function OrderFilterFields({ getField }: FilterFieldsProps<OrderFilters>) {
  const { t } = useTranslation();
  const fieldNames = useCachedQuery(['orderFields'], useListOrderFieldsQuery()).data?.items ?? [];
  const fieldOptions = [
    { value: null, label: t('common.all') },
    ...fieldNames.map((name) => ({ value: name, label: name })),
  ];
  return (
    <>
      <SelectField<string | null>
        {...getField('field')}
        label={t('orders.fields.field')}
        options={fieldOptions}
      />
      <PrefectureField {...getField('prefecture')} label={t('jobs.vacancy.prefecture')} isFilter />
      <MoneyField currency="JPY" {...getField('minSalaryJpy')} label={t('orders.minSalary')} />
      <StatusFilterField {...getField('status')} />
    </>
  );
}

/** `useFilters` for orders, with the query parameters of the filters as `params`. */
export function useOrderFilters() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatYen } = useFormatters();

  function getLabels({ field, prefecture, minSalaryJpy, status }: OrderFilters) {
    const salary = parseAmount(minSalaryJpy);
    return {
      field,
      prefecture: prefecture && getLocalName(prefecture, language),
      minSalaryJpy: salary === null ? null : t('orders.salaryFrom', { amount: formatYen(salary) }),
      status: t(`jobs.vacancy.statusFilters.${status}`),
    };
  }

  const { filters, ...state } = useFilters({
    title: t('common.filters'),
    searchPlaceholder: t('orders.search'),
    defaults: DEFAULT_FILTERS,
    rules: { minSalaryJpy: { ...fieldRules.createOrder.salaryJpy, isRequired: false } },
    Fields: OrderFilterFields,
    getLabels,
  });
  const params = {
    field: filters.field ?? undefined,
    prefecture: filters.prefecture?.id,
    minSalaryJpy: parseAmount(filters.minSalaryJpy) ?? undefined,
    status: toStatusParam(filters.status),
  };
  return { ...state, params };
}
