import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useGetForecastQuery } from '../../../api/weather';
import { ChipGroup } from '../../../components/ChipGroup';
import { useCityPicker } from '../../../components/CityPicker';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { PickerField } from '../../../components/form/PickerField';
import { EmptyState } from '../../../components/states/EmptyState';
import { PendingState } from '../../../components/states/QueryView';
import { useToast } from '../../../components/Toast';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { getLocalName } from '../../../lib/getLocalName';
import { useLanguage } from '../../../store/hooks';
import { useWeatherText } from '../useWeatherText';
import { DayForm } from './DayForm';

const DAY_COUNT = 5;

type City = Schemas['City'];

/** Saving a day opens the next one, and saving the last one leaves the editor. */
function ForecastDays({ city, onChooseCity }: { city: City; onChooseCity: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatShortDate } = useWeatherText();
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const query = useCachedQuery(null, useGetForecastQuery(city.id));
  const [daysAhead, setDaysAhead] = useState(0);
  if (!query.data) return <PendingState query={query} />;

  const { today, days } = query.data;
  const getDate = (offset: number) => format(addDays(parseISO(today), offset), 'yyyy-MM-dd');
  const date = getDate(daysAhead);
  const storedDay = days.find((day) => day.date === date);
  const dayOptions = Array.from({ length: DAY_COUNT }, (_, value) => ({
    value,
    label: value === 0 ? t('weather.today') : formatShortDate(getDate(value)),
  }));

  function openNextDay() {
    showToast({ message: t('weather.editor.stored', { date: formatShortDate(date) }) });
    if (daysAhead + 1 < DAY_COUNT) setDaysAhead(daysAhead + 1);
    else leaveForm();
  }

  return (
    <DayForm
      // The form starts again from the stored values when they change.
      key={JSON.stringify([date, storedDay])}
      cityId={city.id}
      date={date}
      storedDay={storedDay}
      onStored={openNextDay}
    >
      <PickerField
        label={t('weather.editor.city')}
        valueText={getLocalName(city, language)}
        onPress={onChooseCity}
      />
      <FieldFrame label={t('weather.editor.date')}>
        <ChipGroup layout="wrap" options={dayOptions} value={daysAhead} onChange={setDaysAhead} />
      </FieldFrame>
    </DayForm>
  );
}

export function CityForecastForm({ initialCity }: { initialCity: City | undefined }) {
  const { t } = useTranslation();
  const pickCity = useCityPicker();
  const [city, setCity] = useState(initialCity);
  const chooseCity = async () => setCity((await pickCity()) ?? city);

  if (city) return <ForecastDays key={city.id} city={city} onChooseCity={chooseCity} />;
  return (
    <EmptyState
      icon={MapPin}
      title={t('weather.editor.noCity')}
      message={t('weather.editor.noCityHint')}
      action={{ label: t('cities.title'), onPress: chooseCity }}
    />
  );
}
