import { z } from 'zod';
import { fieldRules } from '../../api/fieldRules';
import { useSaveOrderMutation } from '../../api/orders';
import type { Schemas } from '../../api/types';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { areaSchema } from '../../lib/drafts';
import { parseAmount } from '../../lib/fieldValidation';
import { findLastDayError } from '../../lib/vacancy';

type Order = Schemas['Order'];

function createInitialValues(order: Order | undefined) {
  const company = order?.company;
  return {
    field: order?.field ?? '',
    prefecture: order?.region ?? null,
    openings: String(order?.openings ?? ''),
    salaryJpy: String(order?.salaryJpy ?? ''),
    deadline: order?.deadline ?? null,
    requirements: order?.requirements ?? '',
    placeId: company ? { id: company.id, name: company.name } : null,
    contractMonths: String(order?.contractMonths ?? ''),
    totalFeeVnd: String(order?.totalFeeVnd ?? ''),
  };
}

/** Edits `order`, or creates one without it. */
export function useOrderForm(order: Order | undefined) {
  const leaveForm = useLeaveForm();
  const [saveOrder] = useSaveOrderMutation();
  return useForm({
    draftKey: `order:${order?.id ?? 'new'}`,
    nullableFields: {
      prefecture: areaSchema,
      deadline: z.iso.date(),
      placeId: z.object({ id: z.string(), name: z.string() }),
    },
    initialValues: createInitialValues(order),
    rules: fieldRules.createOrder,
    validate: ({ deadline }) => ({
      deadline: findLastDayError('order', deadline, order?.deadline),
    }),
    async onSubmit(values, idempotencyKey) {
      const data = {
        ...values,
        prefecture: values.prefecture?.id ?? '',
        openings: parseAmount(values.openings) ?? 0,
        salaryJpy: parseAmount(values.salaryJpy) ?? 0,
        deadline: values.deadline ?? '',
        placeId: values.placeId?.id ?? null,
        contractMonths: parseAmount(values.contractMonths),
        totalFeeVnd: parseAmount(values.totalFeeVnd),
      };
      const { id } = await saveOrder({ id: order?.id, data, idempotencyKey }).unwrap();
      leaveForm(order ? undefined : { screen: 'Order', id });
    },
  });
}
