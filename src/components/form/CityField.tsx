import type { Schemas } from '../../api/types';
import type { FieldProps } from '../../hooks/useForm';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';
import { useCityPicker } from '../CityPicker';
import { PickerField, type PickerLabelProps } from './PickerField';

type CityFieldProps = FieldProps<Schemas['City'] | null> & PickerLabelProps;

/** Holds the whole city, so that a draft can show its name offline. */
export function CityField({ value, onChange, ...frame }: CityFieldProps) {
  const language = useLanguage();
  const pickCity = useCityPicker();

  async function chooseCity() {
    const city = await pickCity();
    if (city) onChange(city);
  }

  return (
    <PickerField
      valueText={value ? getLocalName(value, language) : undefined}
      onPress={chooseCity}
      onClear={() => onChange(null)}
      {...frame}
    />
  );
}
