import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { useCityPicker } from '../../components/CityPicker';
import { TextField } from '../../components/form/TextField';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { FieldProps } from '../../hooks/useForm';
import { formatCoordinates, parseCoordinates } from '../../lib/coordinates';
import { LocationNotice } from './LocationNotice';
import type { LocationState } from './useDevicePosition';

/** Text for `parseCoordinates`, which the device's position or a city can fill in. */
export function CoordinatesField({
  country,
  ...field
}: FieldProps<string> & { country: Schemas['Country'] }) {
  const { t } = useTranslation();
  const { geolocation } = useDeviceServices();
  const pickCity = useCityPicker();
  const [locationStatus, setLocationStatus] = useState<LocationState['status']>();
  const position = parseCoordinates(field.value);

  async function fillFromDevice() {
    setLocationStatus('locating');
    const result = await geolocation.requestPosition();
    setLocationStatus(result.status);
    if (result.status === 'located') field.onChange(formatCoordinates(result));
  }

  async function fillFromCity() {
    const city = await pickCity(country);
    if (city) field.onChange(formatCoordinates(city));
  }

  return (
    <View className="gap-2">
      <TextField
        {...field}
        label={t('places.fields.coordinates')}
        hint={
          position
            ? t('places.fields.parsedCoordinates', {
                latitude: position.lat.toFixed(5),
                // i18next reads an option named `lng` as the language.
                longitude: position.lng.toFixed(5),
              })
            : t('places.fields.coordinatesHint')
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('places.fields.useDevice')}
          isDisabled={locationStatus === 'locating'}
          onPress={fillFromDevice}
          className="flex-1"
        />
        <Button
          variant="secondary"
          isCompact
          label={t('places.fields.useCity')}
          onPress={fillFromCity}
          className="flex-1"
        />
      </View>
      {locationStatus && (
        <LocationNotice
          status={locationStatus}
          offer={t('places.location.notGranted')}
          onRequest={fillFromDevice}
        />
      )}
    </View>
  );
}
