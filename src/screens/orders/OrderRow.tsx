import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { getVacancy } from '../../lib/vacancy';
import { useLanguage } from '../../store/hooks';
import { VacancyRow } from '../jobs/vacancy/VacancyRow';

type OrderProps = { order: Schemas['Order'] };

export function OpeningsTag({ order }: OrderProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return <Tag label={t('orders.openings', { total: formatNumber(order.openings) })} />;
}

export const OrderRow = memo(function OrderRow({ order }: OrderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const prefectureName = getLocalName(order.region, language);
  return (
    <VacancyRow
      title={order.field}
      subtitle={order.company ? `${prefectureName} · ${order.company.name}` : prefectureName}
      wages={{ monthlySalaryJpy: order.salaryJpy }}
      vacancy={getVacancy(order)}
      tags={<OpeningsTag order={order} />}
      caption={t('orders.until', { date: formatDate(order.deadline) })}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
});
