import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListPeopleInfiniteQuery, useUpdatePositionMutation } from '../../api/people';
import type { Schemas } from '../../api/types';
import { Chip } from '../../components/Chip';
import { useCityPicker } from '../../components/CityPicker';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Position } from '../../lib/coordinates';
import { getLocalName } from '../../lib/getLocalName';
import { useCurrentUser, useIsConnected, useLanguage } from '../../store/hooks';
import { LocationNotice } from '../places/LocationNotice';
import { useDevicePosition } from '../places/useDevicePosition';
import { PersonRow } from './PersonRow';
import { VisibilitySwitch } from './VisibilitySwitch';

/** Keeps an opted-in member's stored position current. A failure waits for the next visit. */
function useSharedPosition({ lat, lng }: Partial<Position> = {}) {
  const user = useCurrentUser();
  const canShare = useIsConnected() && user !== null && user.discoverable && !user.banned;
  const [updatePosition] = useUpdatePositionMutation();
  useEffect(() => {
    if (canShare && lat !== undefined && lng !== undefined) void updatePosition({ lat, lng });
  }, [canShare, lat, lng, updatePosition]);
}

export function PeopleNearbyScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const pickCity = useCityPicker();
  const { status, position, requestPosition } = useDevicePosition();
  const [city, setCity] = useState<Schemas['City']>();
  const query = usePagedQuery(
    ['people', city?.id],
    useListPeopleInfiniteQuery({ cityId: city?.id, ...position }),
  );
  const cityName = city && getLocalName(city, language);
  useSharedPosition(position);

  async function chooseCity() {
    setCity((await pickCity()) ?? city);
  }

  const header = (
    <>
      <VisibilitySwitch onOptIn={() => status === 'denied' && requestPosition()} />
      <LocationNotice
        status={status}
        offer={t('people.locationOffer')}
        onRequest={requestPosition}
        className="mx-4 mt-3"
      />
      <View className="flex-row flex-wrap gap-x-2 px-4 pt-2">
        <Chip label={t('people.allCities')} isSelected={!city} onPress={() => setCity(undefined)} />
        <Chip
          label={cityName ?? t('people.chooseCity')}
          isSelected={!!city}
          trailingIcon={ChevronDown}
          onPress={chooseCity}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('people.title')}>
      <PagedList
        query={query}
        header={header}
        getKey={(person) => person.id}
        renderItem={(person) => <PersonRow person={person} />}
        skeleton={<RowsSkeleton avatarSize={48} />}
        empty={
          <EmptyState
            icon={UsersRound}
            title={cityName ? t('people.emptyCity', { city: cityName }) : t('people.empty')}
            message={t('people.emptyHint')}
            action={city && { label: t('common.clearFilters'), onPress: () => setCity(undefined) }}
          />
        }
      />
    </Screen>
  );
}
