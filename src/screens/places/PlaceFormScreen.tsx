import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import { useGetPlaceQuery, useSavePlaceMutation } from '../../api/places';
import { toRequestError } from '../../api/requestError';
import type { Schemas } from '../../api/types';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { PendingState } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { formatCoordinates, parseCoordinates } from '../../lib/coordinates';
import { CoordinatesField } from './CoordinatesField';
import { usePlaceOptions } from './usePlaceOptions';

type Place = Schemas['Place'];

function findCoordinatesError(text: string): string | undefined {
  if (text.trim() === '') return 'required';
  if (parseCoordinates(text)) return undefined;
  return text.includes('://') ? 'link_without_coordinates' : 'invalid_coordinates';
}

/** The server names `lat` and `lng`, which the form shows as one field. */
function mergeCoordinateErrors(cause: unknown) {
  const error = toRequestError(cause);
  const coordinates = error.fieldErrors.lat ?? error.fieldErrors.lng;
  return coordinates ? { ...error, fieldErrors: { ...error.fieldErrors, coordinates } } : error;
}

/** Edits `place` if it has an id. Otherwise its fields preset a new place. */
function PlaceForm({ place }: { place: Partial<Place> }) {
  const { id, lat, lng } = place;
  const { t } = useTranslation();
  const leaveForm = useLeaveForm();
  const { categoryOptions, countryOptions } = usePlaceOptions();
  const [savePlace] = useSavePlaceMutation();
  const form = useForm({
    draftKey: `place:${id ?? 'new'}`,
    initialValues: {
      name: place.name ?? '',
      reading: place.reading ?? '',
      category: place.category ?? 'language_centre',
      country: place.country ?? 'VN',
      address: place.address ?? '',
      coordinates: lat === undefined || lng === undefined ? '' : formatCoordinates({ lat, lng }),
      phone: place.phone ?? '',
      website: place.website ?? '',
      licenceNumber: place.licenceNumber ?? '',
    },
    rules: fieldRules.createPlace,
    validate: ({ coordinates }) => ({ coordinates: findCoordinatesError(coordinates) }),
    async onSubmit({ coordinates, ...values }, idempotencyKey) {
      const position = parseCoordinates(coordinates);
      if (!position)
        throw new Error(`coordinates passed validation without a position: ${coordinates}`);
      const { data: savedPlace, error } = await savePlace({
        id,
        data: { ...values, ...position },
        idempotencyKey,
      });
      if (!savedPlace) throw mergeCoordinateErrors(error);
      leaveForm(id ? undefined : { screen: 'Place', id: savedPlace.id });
    },
  });
  const { getField } = form;

  return (
    <FormBody form={form} submitLabel={t(id ? 'common.saveChanges' : 'places.add')}>
      <TextField {...getField('name')} label={t('places.fields.name')} />
      <ChoiceField
        {...getField('category')}
        label={t('places.fields.category')}
        options={categoryOptions}
      />
      <ChoiceField
        {...getField('country')}
        label={t('places.fields.country')}
        options={countryOptions}
      />
      <TextField {...getField('address')} label={t('places.fields.address')} />
      <CoordinatesField {...getField('coordinates')} country={form.values.country} />
      <TextField
        {...getField('phone')}
        label={t('places.fields.phone')}
        keyboardType="phone-pad"
        isOptional
      />
      <TextField
        {...getField('website')}
        label={t('places.fields.website')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
      <TextField
        {...getField('licenceNumber')}
        label={t('places.fields.licenceNumber')}
        isOptional
      />
      <TextField
        {...getField('reading')}
        label={t('places.fields.reading')}
        hint={t('places.fields.readingHint')}
        isOptional
      />
    </FormBody>
  );
}

function PlaceEditor({ id }: { id: string }) {
  const query = useCachedQuery(null, useGetPlaceQuery(id));
  return query.data ? <PlaceForm place={query.data} /> : <PendingState query={query} />;
}

type PlaceFormParams = Partial<Pick<Place, 'id' | 'country' | 'category'>> | undefined;

export function PlaceFormScreen({ route: { params = {} } }: StaticScreenProps<PlaceFormParams>) {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.id ? 'places.edit' : 'places.add')}>
      {params.id ? <PlaceEditor id={params.id} /> : <PlaceForm place={params} />}
    </Screen>
  );
}
