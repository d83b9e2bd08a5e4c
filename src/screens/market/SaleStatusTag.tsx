import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Tag } from '../../components/Tag';

/** Renders nothing for a listing that is on sale. */
export function SaleStatusTag({ status }: Pick<Schemas['ListingSummary'], 'status'>) {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return (
    <Tag tone={status === 'hidden' ? 'danger' : 'warning'} label={t(`market.statuses.${status}`)} />
  );
}
