import { useTranslation } from 'react-i18next';

export interface Wages {
  hourlyWageJpy?: number | null;
  monthlySalaryJpy: number | null;
}

/** The wages that are stated, each with the name of its period. */
export function usePayList({ hourlyWageJpy, monthlySalaryJpy }: Wages) {
  const { t } = useTranslation();
  return [
    { yenAmount: monthlySalaryJpy, period: t('jobs.vacancy.perMonth') },
    { yenAmount: hourlyWageJpy, period: t('jobs.vacancy.perHour') },
  ].flatMap(({ yenAmount, period }) => (yenAmount ? [{ yenAmount, period }] : []));
}
