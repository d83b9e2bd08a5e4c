import { useNavigation } from '@react-navigation/native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { refetchOpenQueries } from '../../api/refetchOpenQueries';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/states/EmptyState';
import { PendingState } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { usePullToRefresh } from '../../components/states/usePullToRefresh';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { CityForecast } from './CityForecast';
import { SavedCityRow } from './SavedCityRow';
import { useWeatherCities } from './useWeatherCities';

export function WeatherScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const refreshControl = usePullToRefresh(() => refetchOpenQueries(dispatch));
  const scrollView = useRef<ScrollView>(null);
  const { query, changeCities, addCityBySearch } = useWeatherCities();
  const [selectedCityId, setSelectedCityId] = useState<string>();
  const cities = query.data?.items;
  const selectedCity = cities?.find(({ id }) => id === selectedCityId) ?? cities?.[0];

  function selectCity(city: Schemas['City'] | undefined) {
    if (!city) return;
    setSelectedCityId(city.id);
    scrollView.current?.scrollTo({ y: 0 });
  }

  const addAction = {
    label: t('weather.addCity'),
    onPress: async () => selectCity(await addCityBySearch()),
  };
  const actions = (
    <>
      {isModerator && (
        <IconButton
          icon={Pencil}
          size={22}
          label={t('moderation.screens.ForecastEditor')}
          onPress={() => navigation.navigate('ForecastEditor', { city: selectedCity })}
        />
      )}
      {selectedCity && <IconButton icon={Plus} {...addAction} />}
    </>
  );

  return (
    <Screen title={t('weather.title')} actions={actions}>
      <ScrollView
        ref={scrollView}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: 32 }}
      >
        {!cities && <PendingState query={query} skeleton={<RowsSkeleton thumbnailSize={40} />} />}
        {cities?.length === 0 && (
          <EmptyState
            icon={CloudSun}
            title={t('weather.noCities')}
            message={t('weather.noCitiesHint')}
            action={addAction}
          />
        )}
        {selectedCity && (
          <>
            <CityForecast city={selectedCity} />
            <SectionTitle title={t('weather.savedCities')} />
          </>
        )}
        {cities?.map((city, index) => (
          <SavedCityRow
            key={city.id}
            city={city}
            isHome={index === 0}
            onSelect={() => selectCity(city)}
            onChange={changeCities}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
