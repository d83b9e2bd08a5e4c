import { z } from 'zod';
import { fieldRules } from '../../api/fieldRules';
import { useSaveJobMutation } from '../../api/jobs';
import type { Schemas } from '../../api/types';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { areaSchema } from '../../lib/drafts';
import { parseAmount } from '../../lib/fieldValidation';
import { findLastDayError } from '../../lib/vacancy';

export type JobFormParams = {
  /** The job to edit. */
  job?: Schemas['Job'];
  /** The initial kind of a new job. */
  kind?: Schemas['JobKind'];
};

const USUAL_EMPLOYMENT_TYPES = { japanese: 'full_time', baito: 'part_time' } as const;

function createInitialValues({ job, kind = 'japanese' }: JobFormParams) {
  return {
    kind: job?.kind ?? kind,
    title: job?.title ?? '',
    employer: job?.employer ?? '',
    description: job?.description ?? '',
    prefecture: job?.region ?? null,
    workplace: job?.workplace ?? '',
    employmentType: job?.employmentType ?? USUAL_EMPLOYMENT_TYPES[kind],
    japaneseLevel: job?.japaneseLevel ?? null,
    hourlyWageJpy: String(job?.hourlyWageJpy ?? ''),
    monthlySalaryJpy: String(job?.monthlySalaryJpy ?? ''),
    contact: job?.contact ?? '',
    expiresAt: job?.expiresAt ?? null,
  };
}

export function useJobForm(params: JobFormParams) {
  const { job } = params;
  const leaveForm = useLeaveForm();
  const [saveJob] = useSaveJobMutation();
  const form = useForm({
    draftKey: `job:${job?.id ?? 'new'}`,
    nullableFields: { prefecture: areaSchema, japaneseLevel: z.string(), expiresAt: z.iso.date() },
    initialValues: createInitialValues(params),
    rules: fieldRules.createJob,
    validate: ({ hourlyWageJpy, monthlySalaryJpy, expiresAt }) => ({
      hourlyWageJpy: (hourlyWageJpy + monthlySalaryJpy).trim() ? undefined : 'wage_required',
      expiresAt: findLastDayError('job', expiresAt, job?.expiresAt),
    }),
    async onSubmit(values, idempotencyKey) {
      const data = {
        ...values,
        prefecture: values.prefecture?.id ?? '',
        hourlyWageJpy: parseAmount(values.hourlyWageJpy),
        monthlySalaryJpy: parseAmount(values.monthlySalaryJpy),
        expiresAt: values.expiresAt ?? '',
      };
      const { id } = await saveJob({ id: job?.id, data, idempotencyKey }).unwrap();
      leaveForm(job ? undefined : { screen: 'Job', id });
    },
  });

  /** The employment type follows the kind, unless the author chose an unusual one. */
  function changeKind(kind: Schemas['JobKind']) {
    const isUsualType = form.values.employmentType === USUAL_EMPLOYMENT_TYPES[form.values.kind];
    form.setValues(isUsualType ? { kind, employmentType: USUAL_EMPLOYMENT_TYPES[kind] } : { kind });
  }

  /** Also clears the hourly wage's error, since either wage resolves `wage_required`. */
  function changeMonthlySalary(monthlySalaryJpy: string) {
    form.setValues({ monthlySalaryJpy, hourlyWageJpy: form.values.hourlyWageJpy });
  }

  return { ...form, changeKind, changeMonthlySalary };
}
