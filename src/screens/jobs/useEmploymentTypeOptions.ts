import { useTranslation } from 'react-i18next';

const EMPLOYMENT_TYPES = ['full_time', 'contract', 'dispatch', 'part_time', 'internship'] as const;

export function useEmploymentTypeOptions() {
  const { t } = useTranslation();
  return EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`jobs.employmentTypes.${value}`) }));
}
