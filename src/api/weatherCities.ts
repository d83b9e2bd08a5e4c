import { z } from 'zod';
import type { KeyValueStorage } from '../device/DeviceServices';
import { readJson, writeJson } from '../lib/storedJson';
import type { SessionState } from '../store/session';
import { baseApi, type ApiRequest, type StoreDependencies } from './baseApi';
import type { Schemas } from './types';

type City = Schemas['City'];

export interface CityChange {
  type: 'add' | 'setHome' | 'remove';
  city: City;
}

const GUEST_CITIES_KEY = 'weatherCities';
const namesSchema = z.looseObject({ id: z.string(), nameVi: z.string(), nameJa: z.string() });
const guestCitiesSchema = z.array(namesSchema.extend({ region: namesSchema })).catch([]);

function readGuestCities(storage: KeyValueStorage): City[] {
  const cities: unknown = guestCitiesSchema.parse(readJson(storage, GUEST_CITIES_KEY));
  return cities as City[];
}

function applyChange(cities: City[], { type, city }: CityChange): City[] {
  const otherCities = cities.filter(({ id }) => id !== city.id);
  if (type === 'remove') return otherCities;
  if (type === 'setHome') return [city, ...otherCities];
  return otherCities.length < cities.length ? cities : [...cities, city];
}

function buildAddRequest(cities: City[]): ApiRequest {
  const cityIds = cities.map(({ id }) => id);
  return { method: 'POST', url: '/me/weather-cities', data: { cityIds } };
}

function buildChangeRequest({ type, city }: CityChange): ApiRequest {
  if (type === 'add') return buildAddRequest([city]);
  if (type === 'remove') return { method: 'DELETE', url: `/me/weather-cities/${city.id}` };
  return { method: 'PUT', url: '/me/home-city', data: { cityId: city.id } };
}

const isGuest = (state: unknown) => (state as { session: SessionState }).session === null;

/** A guest's cities are on the phone and a member's on the server. The first is the Home city. */
const citiesApi = baseApi.enhanceEndpoints({ addTagTypes: ['WeatherCities'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Signing in refetches it, which moves the guest's cities into the account. */
    listWeatherCities: build.query<Schemas['WeatherCities'], void>({
      async queryFn(_argument, { getState, extra }, _options, sendRequest) {
        const { storage } = (extra as StoreDependencies).services;
        const guestCities = readGuestCities(storage);
        if (isGuest(getState())) return { data: { items: guestCities } };

        if (guestCities.length > 0) {
          // After a failure they stay on the phone, and the next fetch tries again.
          const merge = await sendRequest(buildAddRequest(guestCities));
          if (!merge.error) storage.remove(GUEST_CITIES_KEY);
        }
        const { data, error } = await sendRequest({ url: '/me/weather-cities' });
        return error ? { error } : { data: data as Schemas['WeatherCities'] };
      },
      providesTags: ['WeatherCities'],
    }),
    changeWeatherCities: build.mutation<null, CityChange>({
      async queryFn(change, { getState, extra }, _options, sendRequest) {
        const { storage } = (extra as StoreDependencies).services;
        if (isGuest(getState())) {
          writeJson(storage, GUEST_CITIES_KEY, applyChange(readGuestCities(storage), change));
          return { data: null };
        }
        const { error } = await sendRequest(buildChangeRequest(change));
        return error ? { error } : { data: null };
      },
      invalidatesTags: ['WeatherCities'],
    }),
  }),
});

export const { useListWeatherCitiesQuery, useChangeWeatherCitiesMutation } = citiesApi;
