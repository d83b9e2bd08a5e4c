import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';

export function OpeningsTag({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return <Tag label={t('orders.openings', { total: formatNumber(order.openings) })} />;
}
