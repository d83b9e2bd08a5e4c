import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { getVacancy } from '../../lib/vacancy';
import { useLanguage } from '../../store/hooks';
import { VacancyRow } from '../jobs/vacancy/VacancyRow';
import { OpeningsTag } from './OpeningsTag';

interface OrderRowProps {
  order: Schemas['Order'];
  /** Omits the company's name. */
  isOnCompanyPage?: boolean;
}

export const OrderRow = memo(function OrderRow({ order, isOnCompanyPage }: OrderRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const prefectureName = getLocalName(order.region, language);
  return (
    <VacancyRow
      title={order.field}
      subtitle={
        order.company && !isOnCompanyPage
          ? `${prefectureName} · ${order.company.name}`
          : prefectureName
      }
      wages={{ monthlySalaryJpy: order.salaryJpy }}
      vacancy={getVacancy(order)}
      tags={<OpeningsTag order={order} />}
      caption={t('orders.until', { date: formatDate(order.deadline) })}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
});
