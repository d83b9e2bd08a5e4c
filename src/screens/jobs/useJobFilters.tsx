import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import type { Schemas } from '../../api/types';
import { useFilters, type FilterFieldsProps } from '../../components/filters/useFilters';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MoneyField } from '../../components/form/MoneyField';
import { PrefectureField } from '../../components/form/PrefectureField';
import { useFormatters } from '../../hooks/useFormatters';
import { parseAmount } from '../../lib/fieldValidation';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import { useEmploymentTypeOptions } from './useEmploymentTypeOptions';
import { StatusFilterField, toStatusParam, type StatusFilter } from './vacancy/StatusFilterField';

interface JobFilters {
  prefecture: Schemas['Region'] | null;
  employmentType: Schemas['EmploymentType'] | null;
  minHourlyWageJpy: string;
  status: StatusFilter;
}

const DEFAULT_FILTERS: JobFilters = {
  prefecture: null,
  employmentType: null,
  minHourlyWageJpy: '',
  status: 'open',
};

function JobFilterFields({ getField }: FilterFieldsProps<JobFilters>) {
  const { t } = useTranslation();
  const typeOptions = useEmploymentTypeOptions();
  return (
    <>
      <PrefectureField {...getField('prefecture')} label={t('jobs.vacancy.prefecture')} isFilter />
      <ChoiceField
        {...getField('employmentType')}
        label={t('jobs.fields.employmentType')}
        options={[{ value: null, label: t('common.all') }, ...typeOptions]}
      />
      <MoneyField
        currency="JPY"
        {...getField('minHourlyWageJpy')}
        label={t('jobs.minHourlyWage')}
        hint={t('jobs.minHourlyWageHint')}
      />
      <StatusFilterField {...getField('status')} />
    </>
  );
}

/** `useFilters` for jobs, with the query parameters of the filters as `params`. */
export function useJobFilters() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatYen } = useFormatters();

  function getLabels({ prefecture, employmentType, minHourlyWageJpy, status }: JobFilters) {
    const wage = parseAmount(minHourlyWageJpy);
    return {
      prefecture: prefecture && getLocalName(prefecture, language),
      employmentType: employmentType && t(`jobs.employmentTypes.${employmentType}`),
      minHourlyWageJpy: wage === null ? null : t('jobs.wageFrom', { amount: formatYen(wage) }),
      status: t(`jobs.vacancy.statusFilters.${status}`),
    };
  }

  const { filters, ...state } = useFilters({
    title: t('common.filters'),
    searchPlaceholder: t('jobs.search'),
    defaults: DEFAULT_FILTERS,
    rules: { minHourlyWageJpy: fieldRules.createJob.hourlyWageJpy },
    Fields: JobFilterFields,
    getLabels,
  });
  const params = {
    prefecture: filters.prefecture?.id,
    employmentType: filters.employmentType ?? undefined,
    minHourlyWageJpy: parseAmount(filters.minHourlyWageJpy) ?? undefined,
    status: toStatusParam(filters.status),
  };
  return { ...state, params };
}
