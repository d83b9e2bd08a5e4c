import { toRomaji } from 'wanakana';
import { normalizeSearchText } from '../../text/normalizeSearchText.js';
import { cityEntries } from './cityList.js';
import type { City, Country } from './schemas.js';

const ADMINISTRATIVE_AFFIX = /^(thanh pho|tinh|tp)[ .]+|[ -](shi|ku|ken|city)$/g;

/** Gives `Tōkyō`, `Toukyou` and `とうきょう` one key, and likewise `Hà Nội` and `hanoi`. */
function buildSearchKey(name: string): string {
  return toRomaji(normalizeSearchText(name).replace(ADMINISTRATIVE_AFFIX, ''))
    .replace(/[\s.'/-]/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u');
}

const searchIndex = cityEntries.map(({ city, aliases }) => ({
  city,
  nameKeys: [city.nameVi, city.nameJa].map(buildSearchKey),
  areaKeys: [...aliases, city.region.nameVi, city.region.nameJa].map(buildSearchKey),
}));

/** Exact names come first, then prefixes, then aliases and regions; within each, larger cities. */
export function searchCities(query: string, country: Country | undefined): City[] {
  const queryKey = buildSearchKey(query);
  const entries = searchIndex.filter(({ city }) => !country || city.country === country);
  const matches = [
    ...entries.filter(({ nameKeys }) => nameKeys.includes(queryKey)),
    ...entries.filter(({ nameKeys }) => nameKeys.some((key) => key.startsWith(queryKey))),
    ...entries.filter(({ areaKeys }) => areaKeys.some((key) => key.startsWith(queryKey))),
    ...entries.filter(({ nameKeys }) => nameKeys.some((key) => key.includes(queryKey))),
  ];
  return [...new Set(matches.map(({ city }) => city))];
}
