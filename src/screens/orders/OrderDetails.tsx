import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { getVacancy } from '../../lib/vacancy';
import { useLanguage } from '../../store/hooks';
import { LookupText } from '../dictionary/LookupText';
import { VacancyHeader } from '../jobs/vacancy/VacancyHeader';
import { CompanyRow } from './CompanyRow';
import { OpeningsTag } from './OpeningsTag';

const MONTHS_PER_YEAR = 12;

export function OrderDetails({ order }: { order: Schemas['Order'] }) {
  const { company, contractMonths, totalFeeVnd } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate, formatDong } = useFormatters();

  function formatContractLength(months: number) {
    const years = months / MONTHS_PER_YEAR;
    return Number.isInteger(years) ? t('orders.years', { years }) : t('orders.months', { months });
  }

  return (
    <>
      <VacancyHeader
        title={order.field}
        wages={{ monthlySalaryJpy: order.salaryJpy }}
        vacancy={getVacancy(order)}
        tags={<OpeningsTag order={order} />}
      />
      <DetailRow
        icon={MapPin}
        label={t('jobs.fields.workplace')}
        value={getLocalName(order.region, language)}
      />
      <DetailRow
        icon={Calendar}
        label={t('orders.fields.deadline')}
        value={formatDate(order.deadline)}
      />
      {contractMonths !== null && (
        <DetailRow
          icon={FileText}
          label={t('orders.fields.contractMonths')}
          value={formatContractLength(contractMonths)}
        />
      )}
      {totalFeeVnd !== null && (
        <DetailRow
          icon={Wallet}
          label={t('orders.fields.totalFeeVnd')}
          value={formatDong(totalFeeVnd)}
        />
      )}
      {company && (
        <>
          <SectionTitle title={t('orders.fields.company')} />
          <CompanyRow
            company={company}
            caption={t('orders.openCompany')}
            onPress={() => navigation.navigate('Place', { id: company.id })}
          />
        </>
      )}
      <SectionTitle title={t('orders.fields.requirements')} />
      <View className="gap-4 px-4">
        <LookupText variant="prose">{order.requirements}</LookupText>
        <Notice icon={ReceiptText} message={t('orders.feeAdvice')} />
      </View>
    </>
  );
}
