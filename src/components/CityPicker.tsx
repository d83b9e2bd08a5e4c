import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListCitiesQuery } from '../api/cities';
import type { Schemas } from '../api/types';
import { useCachedQuery } from '../hooks/useCachedQuery';
import { getLocalName } from '../lib/getLocalName';
import { useLanguage } from '../store/hooks';
import { DebouncedSearchField } from './DebouncedSearchField';
import { MenuRow } from './MenuRow';
import { useSheet } from './sheets/SheetContext';
import { EmptyState } from './states/EmptyState';
import { QueryView } from './states/QueryView';
import { RowsSkeleton } from './states/Skeleton';

type City = Schemas['City'];

interface CityPickerProps {
  country?: Schemas['Country'];
  onSelect: (city: City) => void;
}

function CityPicker({ country, onSelect }: CityPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [q, setQuery] = useState('');
  const query = useCachedQuery(q ? null : ['cities', country], useListCitiesQuery({ q, country }));

  function describeLocation(city: City): string {
    const countryName = t(`common.countries.${city.country}`);
    const regionName = getLocalName(city.region, language);
    return regionName === getLocalName(city, language)
      ? countryName
      : `${regionName} · ${countryName}`;
  }

  function renderCity(city: City) {
    return (
      <MenuRow
        key={city.id}
        title={getLocalName(city, language)}
        description={describeLocation(city)}
        trailingIcon={null}
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <>
      <View className="px-4 pb-2">
        <DebouncedSearchField query={q} onChangeQuery={setQuery} placeholder={t('cities.search')} />
      </View>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderCity)
          ) : (
            <EmptyState
              icon={MapPinOff}
              title={t('common.noMatch')}
              message={t('cities.noMatch')}
            />
          )
        }
      </QueryView>
    </>
  );
}

/** Returns `pickCity`, which resolves to the chosen city, or undefined when dismissed. */
export function useCityPicker() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return (country?: Schemas['Country']) =>
    openSheet<City>({
      title: t('cities.title'),
      isTall: true,
      render: (close) => <CityPicker country={country} onSelect={close} />,
    });
}
