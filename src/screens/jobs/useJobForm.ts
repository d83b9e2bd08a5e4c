import { fieldRules } from '../../api/fieldRules';
import { useSaveJobMutation } from '../../api/jobs';
import type { Schemas } from '../../api/types';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { parseAmount } from '../../lib/fieldValidation';
import { findLastDayError } from '../../lib/vacancy';

export type JobFormParams = {
  /** The job to edit. */
  job?: Schemas['Job'];
  /** The initial kind of a new job. */
  kind?: Schemas['JobKind'];
};

function createInitialValues({ job, kind = 'japanese' }: JobFormParams) {
  return {
    kind: job?.kind ?? kind,
    title: job?.title ?? '',
    employer: job?.employer ?? '',
    description: job?.description ?? '',
    prefecture: job?.region ?? null,
    workplace: job?.workplace ?? '',
    employmentType: job?.employmentType ?? (kind === 'baito' ? 'part_time' : 'full_time'),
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
  return useForm({
    draftKey: `job:${job?.id ?? 'new'}`,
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
}
