import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/content/StatusTag';
import { Tag } from '../../../components/Tag';
import type { Vacancy } from '../../../lib/vacancy';

const URGENT_DAYS_LEFT = 3;

/** The days left of an open job or order, and otherwise its status. */
export function VacancyTag({ vacancy: { status, daysLeft } }: { vacancy: Vacancy }) {
  const { t } = useTranslation();
  if (status !== 'open') return <StatusTag status={status} />;
  return (
    <Tag
      tone={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'neutral'}
      label={
        daysLeft === 0 ? t('jobs.vacancy.lastDay') : t('jobs.vacancy.daysLeft', { days: daysLeft })
      }
    />
  );
}
