import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useImportRatesMutation, usePreviewRateImportQuery } from '../../../api/rates';
import type { Schemas } from '../../../api/types';
import { CsvImportForm } from '../../../components/csvImport/CsvImportForm';
import { EditorScreen } from '../../../components/csvImport/EditorScreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormatQuote } from '../useFormatPrice';
import { QuoteForm } from './QuoteForm';
import { useJumpConfirmation } from './useJumpConfirmation';

const CSV_EXAMPLE = 'code,buyVnd,sellVnd,at\nJPY,168.42,176.90,2027-01-10 09:00+07:00';

function RateImportForm() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatQuote = useFormatQuote();
  const sendWithConfirmation = useJumpConfirmation();
  const [importRates] = useImportRatesMutation();

  return (
    <CsvImportForm<Schemas['PlannedQuote']>
      draftKey="rateImport"
      hint={t('rates.editor.csvHint')}
      example={CSV_EXAMPLE}
      usePreviewQuery={usePreviewRateImportQuery}
      describeRow={({ jumpFrom, ...quote }) => ({
        title: `${quote.code} · ${formatDateTime(quote.at)}`,
        caption: t('rates.prices', formatQuote(quote)),
        warning: jumpFrom ? t('rates.editor.jumpWarning', formatQuote(jumpFrom)) : undefined,
      })}
      onImport={(input) =>
        sendWithConfirmation((isJumpConfirmed) =>
          importRates({ ...input, isJumpConfirmed }).unwrap(),
        )
      }
    />
  );
}

type RateEditorProps = StaticScreenProps<{ code?: Schemas['RateCode'] } | undefined>;

export function RateEditorScreen({ route }: RateEditorProps) {
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t('moderation.screens.RateEditor')}
      forms={{
        single: <QuoteForm initialCode={route.params?.code ?? 'JPY'} />,
        csv: <RateImportForm />,
      }}
    />
  );
}
