import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useImportForecastsMutation, usePreviewForecastImportQuery } from '../../../api/weather';
import { CsvImportForm } from '../../../components/csvImport/CsvImportForm';
import { EditorScreen } from '../../../components/csvImport/EditorScreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalName } from '../../../lib/getLocalName';
import { useLanguage } from '../../../store/hooks';
import { useWeatherText } from '../useWeatherText';
import { CityForecastForm } from './CityForecastForm';

const CSV_EXAMPLE = 'city,date,condition,minC,maxC,rainChance\nNagoya,2027-01-10,sunny,1,9,10';

function ForecastImportForm() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { describeDay, formatTemperature } = useWeatherText();
  const [importForecasts] = useImportForecastsMutation();
  return (
    <CsvImportForm<Schemas['PlannedForecast']>
      draftKey="forecastImport"
      hint={t('weather.editor.csvHint')}
      example={CSV_EXAMPLE}
      usePreviewQuery={usePreviewForecastImportQuery}
      describeRow={(day) => ({
        title: `${getLocalName(day.city, language)} · ${formatDate(day.date)}`,
        caption: `${formatTemperature(day.maxC)} / ${formatTemperature(day.minC)} · ${describeDay(day)}`,
        warning: day.outcome === 'skipped' ? t('weather.editor.skipped') : undefined,
      })}
      onImport={(input) => importForecasts(input).unwrap()}
    />
  );
}

type ForecastEditorProps = StaticScreenProps<{ city?: Schemas['City'] } | undefined>;

export function ForecastEditorScreen({ route }: ForecastEditorProps) {
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t('moderation.screens.ForecastEditor')}
      forms={{
        single: <CityForecastForm initialCity={route.params?.city} />,
        csv: <ForecastImportForm />,
      }}
    />
  );
}
