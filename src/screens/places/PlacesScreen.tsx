import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListPlacesInfiniteQuery } from '../../api/places';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { FloatingButton } from '../../components/FloatingButton';
import { MenuRow } from '../../components/MenuRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCurrentUser } from '../../store/hooks';
import { LocationNotice } from './LocationNotice';
import { PlaceRow } from './PlaceRow';
import { useDevicePosition } from './useDevicePosition';
import { usePlaceOptions } from './usePlaceOptions';

/** Vietnam lies west of this longitude, and Japan east of it. */
const DIVIDING_LONGITUDE = 120;

const renderPlace = (place: Schemas['PlaceSummary']) => <PlaceRow place={place} />;

export function PlacesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const runMemberAction = useMemberAction();
  const { categoryOptions, countryOptions } = usePlaceOptions();
  const { status, position, requestPosition } = useDevicePosition();
  const [chosenCountry, setChosenCountry] = useState<Schemas['Country']>();
  const [category, setCategory] = useState<Schemas['PlaceCategory']>();
  const [q, setQuery] = useState('');
  const deviceCountry = position && (position.lng > DIVIDING_LONGITUDE ? 'JP' : 'VN');
  const country = chosenCountry ?? deviceCountry ?? user?.country ?? 'VN';
  const otherCountry = country === 'VN' ? 'JP' : 'VN';
  const listKey = ['places', country, category, position ? 'distance' : 'name'];
  const query = usePagedQuery(
    q ? null : listKey,
    useListPlacesInfiniteQuery({ country, category, q, ...position }),
  );
  const isModerator = user?.role === 'moderator';

  function clearFilters() {
    setCategory(undefined);
    setQuery('');
  }

  const header = (
    <>
      <LocationNotice
        status={status}
        offer={t('places.locationOffer')}
        onRequest={requestPosition}
        className="mx-4 mt-2"
      />
      {!q && (
        <MenuRow
          icon={UsersRound}
          title={t('people.title')}
          onPress={() => runMemberAction(() => navigation.navigate('PeopleNearby'))}
        />
      )}
    </>
  );
  const empty = (
    <>
      {q || category ? (
        <NoMatchState onClear={clearFilters} />
      ) : (
        <EmptyState icon={MapPin} title={t('places.empty')} message={t('places.emptyHint')} />
      )}
      <Button
        variant="plain"
        isCompact
        label={t(`places.switchTo.${otherCountry}`)}
        onPress={() => setChosenCountry(otherCountry)}
        className="-mt-10 self-center"
      />
    </>
  );

  return (
    <Screen
      isTab
      title={t('common.tabs.Places')}
      actions={
        <View className="pr-2.5">
          <SegmentedControl
            isCompact
            options={countryOptions}
            value={country}
            onChange={setChosenCountry}
          />
        </View>
      }
    >
      <View className="px-4 pb-2">
        <DebouncedSearchField query={q} onChangeQuery={setQuery} placeholder={t('places.search')} />
      </View>
      <ChipGroup
        options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
        value={category}
        onChange={setCategory}
      />
      <PagedList
        // A new filter or order starts at the first row.
        key={listKey.join()}
        query={query}
        header={header}
        getKey={(place) => place.id}
        renderItem={renderPlace}
        skeleton={<RowsSkeleton thumbnailSize={48} />}
        hasFloatingButton={isModerator}
        empty={empty}
      />
      {isModerator && (
        <FloatingButton
          icon={Plus}
          label={t('places.add')}
          onPress={() => navigation.navigate('PlaceForm', { country, category })}
        />
      )}
    </Screen>
  );
}
