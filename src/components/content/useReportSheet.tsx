import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useCreateReportMutation } from '../../api/content';
import { fieldRules } from '../../api/fieldRules';
import type { Schemas } from '../../api/types';
import { useForm } from '../../hooks/useForm';
import { ChoiceField } from '../form/ChoiceField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useSheet } from '../sheets/SheetContext';
import { useToast } from '../Toast';

const REASONS = ['scam', 'spam', 'harassment', 'inappropriate', 'misinformation', 'other'] as const;

export interface ReportTarget {
  targetType: Schemas['ReportableType'];
  targetId: string;
}

function ReportForm({ target, onSent }: { target: ReportTarget; onSent: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();
  const form = useForm({
    draftKey: `report:${target.targetId}`,
    nullableFields: { reason: z.enum(REASONS) },
    initialValues: { reason: null as Schemas['ReportReason'] | null, note: '' },
    rules: fieldRules.createReport,
    async onSubmit({ reason, note }) {
      await createReport({ ...target, reason: reason ?? 'other', note }).unwrap();
      showToast({ message: t('content.report.sent') });
      onSent();
    },
  });

  return (
    <View className="gap-4 px-4">
      <ChoiceField
        {...form.getField('reason')}
        label={t('content.report.reason')}
        options={REASONS.map((value) => ({ value, label: t(`content.report.reasons.${value}`) }))}
      />
      <TextField
        {...form.getField('note')}
        label={t('content.report.note')}
        hint={t('content.report.anonymous')}
        isOptional
        multiline
      />
      <SubmitButton form={form} label={t('content.report.send')} />
    </View>
  );
}

/** Returns `openReportSheet`. */
export function useReportSheet() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return (target: ReportTarget) =>
    openSheet({
      title: t('content.report.title'),
      render: (close) => <ReportForm target={target} onSent={close} />,
    });
}
