import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Notice } from '../Notice';
import { Tag } from '../Tag';
import { Text } from '../Text';
import type { Tone } from '../tones';

const OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
const OUTCOME_TONES: Record<Schemas['RowOutcome'], Tone> = {
  created: 'brand',
  updated: 'info',
  unchanged: 'neutral',
  skipped: 'warning',
};

export interface PreviewRow {
  outcome: Schemas['RowOutcome'];
}

export interface Preview<Row> extends Omit<Schemas['RatePreview'], 'rows'> {
  rows: Row[];
}

export interface CsvPreviewProps<Row> {
  preview: Preview<Row>;
  describeRow: (row: Row) => { title: string; caption: string; warning?: string };
}

function IssueRow({ issue: { code, row, column, value } }: { issue: Schemas['CsvIssue'] }) {
  const { t } = useTranslation();
  const location = [row && t('csvImport.row', { row }), column, value && `“${value}”`];
  return (
    <View className="border-b border-border py-2.5">
      {location.some(Boolean) && (
        <Text variant="label" numberOfLines={2}>
          {location.filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text variant="caption" color="danger">
        {t(`errorCodes.${code}`, { defaultValue: t('errorCodes.invalid') })}
      </Text>
    </View>
  );
}

function OmittedCount({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <Text variant="caption" color="tertiary" className="py-2.5">
      {t('csvImport.omitted', { count })}
    </Text>
  );
}

/** The faults of a CSV or, without any, what importing it would store. */
export function CsvPreview<Row extends PreviewRow>({ preview, describeRow }: CsvPreviewProps<Row>) {
  const { counts, rows, issues, issueCount } = preview;
  const { t } = useTranslation();

  if (issueCount > 0) {
    const title = t('csvImport.issueCount', { count: issueCount });
    return (
      <View>
        <Notice tone="danger" icon={CircleAlert} title={title} message={t('csvImport.issueHint')} />
        {issues.map((issue, index) => (
          <IssueRow key={index} issue={issue} />
        ))}
        <OmittedCount count={issueCount - issues.length} />
      </View>
    );
  }

  const summary = OUTCOMES.filter((outcome) => counts[outcome] > 0).map(
    (outcome) => `${t(`csvImport.outcomes.${outcome}`)}: ${counts[outcome]}`,
  );
  const rowCount = OUTCOMES.reduce((sum, outcome) => sum + counts[outcome], 0);
  return (
    <View>
      <Text role="heading" variant="sectionTitle">
        {t('csvImport.preview')}
      </Text>
      <Text variant="caption" color="tertiary">
        {summary.join(' · ')}
      </Text>
      {rows.map((row, index) => {
        const { title, caption, warning } = describeRow(row);
        return (
          <View key={index} className="border-b border-border py-2.5">
            <View className="flex-row items-start gap-2">
              <Text variant="label" className="flex-1">
                {title}
              </Text>
              <Tag
                label={t(`csvImport.outcomes.${row.outcome}`)}
                tone={OUTCOME_TONES[row.outcome]}
              />
            </View>
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
            {warning !== undefined && (
              <Text variant="caption" color="warning" weight="semibold">
                {warning}
              </Text>
            )}
          </View>
        );
      })}
      <OmittedCount count={rowCount - rows.length} />
    </View>
  );
}
