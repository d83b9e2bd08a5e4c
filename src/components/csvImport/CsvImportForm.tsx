import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RequestBody, Schemas } from '../../api/types';
import type { QueryResult } from '../../hooks/useCachedQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { ChoiceField } from '../form/ChoiceField';
import { FieldError } from '../form/FieldFrame';
import { FormBody } from '../form/FormBody';
import { TextField } from '../form/TextField';
import { RowsSkeleton } from '../states/Skeleton';
import { useToast } from '../Toast';
import { CsvPreview, type CsvPreviewProps, type Preview, type PreviewRow } from './CsvPreview';

const PREVIEW_DELAY_MS = 500;
const SEPARATORS = ['comma', 'point'] as const;
const DATE_ORDERS = ['dmy', 'mdy'] as const;

type CsvInput = RequestBody<'previewRateImport'>;

interface CsvValues {
  csv: string;
  decimalSeparator: Schemas['DecimalSeparator'] | null;
  dateOrder: Schemas['DateOrder'] | null;
}

interface CsvImportFormProps<Row> extends Pick<CsvPreviewProps<Row>, 'describeRow'> {
  draftKey: string;
  /** Names the columns. */
  hint: string;
  example: string;
  usePreviewQuery: (input: CsvInput | SkipToken) => QueryResult<Preview<Row>>;
  /** Rejects with the request's error, as `unwrap()` does. */
  onImport: (input: CsvInput) => Promise<Schemas['ImportCounts']>;
}

const INITIAL_VALUES: CsvValues = { csv: '', decimalSeparator: null, dateOrder: null };

function toCsvInput({ csv, decimalSeparator, dateOrder }: CsvValues): CsvInput {
  return {
    csv,
    decimalSeparator: decimalSeparator ?? undefined,
    dateOrder: dateOrder ?? undefined,
  };
}

/** Previews pasted CSV as it changes, and asks how to read it only when it is ambiguous. */
export function CsvImportForm<Row extends PreviewRow>(props: CsvImportFormProps<Row>) {
  const { draftKey, hint, example, usePreviewQuery, describeRow, onImport } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const getErrorMessage = useErrorMessage();
  const form = useForm({
    draftKey,
    nullableFields: { decimalSeparator: z.string(), dateOrder: z.string() },
    initialValues: INITIAL_VALUES,
    rules: { csv: { isRequired: true } },
    async onSubmit(values) {
      const { created, updated } = await onImport(toCsvInput(values));
      const count = created + updated;
      showToast({
        message: count > 0 ? t('csvImport.stored', { count }) : t('csvImport.noChange'),
      });
      leaveForm();
    },
  });

  const previewValues = useDebouncedValue(form.values, PREVIEW_DELAY_MS);
  const hasText = previewValues.csv.trim() !== '';
  const query = usePreviewQuery(hasText ? toCsvInput(previewValues) : skipToken);
  const preview = query.currentData;
  const hasIssue = (code: string) => preview?.issues.some((issue) => issue.code === code);

  return (
    <FormBody form={form} submitLabel={t('csvImport.submit')}>
      <TextField
        {...form.getField('csv')}
        label={t('csvImport.field')}
        hint={hint}
        placeholder={example}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: 148, textAlignVertical: 'top' }}
      />
      {(form.values.decimalSeparator || hasIssue('ambiguous_number')) && (
        <ChoiceField
          {...form.getField('decimalSeparator')}
          label={t('csvImport.decimalSeparator')}
          options={SEPARATORS.map((value) => ({ value, label: t(`csvImport.formats.${value}`) }))}
        />
      )}
      {(form.values.dateOrder || hasIssue('ambiguous_date')) && (
        <ChoiceField
          {...form.getField('dateOrder')}
          label={t('csvImport.dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`csvImport.formats.${value}`) }))}
        />
      )}
      {preview && <CsvPreview preview={preview} describeRow={describeRow} />}
      {!preview && query.isFetching && <RowsSkeleton rowCount={2} />}
      <FieldError message={hasText && query.error ? getErrorMessage(query.error) : undefined} />
    </FormBody>
  );
}
