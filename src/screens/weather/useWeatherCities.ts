import {
  useChangeWeatherCitiesMutation,
  useListWeatherCitiesQuery,
  type CityChange,
} from '../../api/weatherCities';
import { useCityPicker } from '../../components/CityPicker';
import { useToast } from '../../components/Toast';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** The saved cities of a guest or a member. The first is the Home city. */
export function useWeatherCities() {
  const query = useCachedQuery(['weatherCities'], useListWeatherCitiesQuery());
  const [sendChange] = useChangeWeatherCitiesMutation();
  const pickCity = useCityPicker();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function changeCities(change: CityChange): Promise<void> {
    const { error } = await sendChange(change);
    if (error) showToast({ message: getErrorMessage(error) });
  }

  /** Resolves to the chosen city, or undefined when the user dismisses the search. */
  async function addCityBySearch() {
    const city = await pickCity();
    if (city) await changeCities({ type: 'add', city });
    return city;
  }

  return { query, changeCities, addCityBySearch };
}
