import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../api/orders';
import type { Schemas } from '../../api/types';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { MoneyField } from '../../components/form/MoneyField';
import { PrefectureField } from '../../components/form/PrefectureField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getToday } from '../../lib/vacancy';
import { CompanyField } from './CompanyField';
import { useOrderForm } from './useOrderForm';

function OrderForm({ order }: { order?: Schemas['Order'] }) {
  const { t } = useTranslation();
  const form = useOrderForm(order);
  return (
    <FormBody form={form} submitLabel={t(order ? 'common.saveChanges' : 'orders.publish')}>
      <TextField
        {...form.getField('field')}
        label={t('orders.fields.field')}
        placeholder={t('orders.hints.field')}
      />
      <PrefectureField {...form.getField('prefecture')} label={t('jobs.vacancy.prefecture')} />
      <AmountField
        {...form.getField('openings')}
        label={t('orders.fields.openings')}
        suffix={t('orders.units.people')}
      />
      <MoneyField
        currency="JPY"
        {...form.getField('salaryJpy')}
        label={t('jobs.fields.monthlySalaryJpy')}
      />
      <DateField
        {...form.getField('deadline')}
        label={t('orders.fields.deadline')}
        hint={t('orders.hints.deadline')}
        minimumDate={getToday('order')}
      />
      <TextField
        {...form.getField('requirements')}
        label={t('orders.fields.requirements')}
        hint={t('orders.hints.requirements')}
        multiline
      />
      <CompanyField {...form.getField('placeId')} label={t('orders.fields.company')} isOptional />
      <AmountField
        {...form.getField('contractMonths')}
        label={t('orders.fields.contractMonths')}
        suffix={t('orders.units.months')}
        isOptional
      />
      <MoneyField
        currency="VND"
        {...form.getField('totalFeeVnd')}
        label={t('orders.fields.totalFeeVnd')}
        hint={t('orders.hints.totalFeeVnd')}
        isOptional
      />
    </FormBody>
  );
}

function OrderEditor({ id }: { id: string }) {
  const query = useCachedQuery(null, useGetOrderQuery(id));
  return <QueryView query={query}>{(order) => <OrderForm order={order} />}</QueryView>;
}

export function OrderFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'orders.editOrder' : 'orders.newOrder')}>
      {id ? <OrderEditor id={id} /> : <OrderForm />}
    </Screen>
  );
}
