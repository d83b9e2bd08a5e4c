import { toRomaji } from 'wanakana';
import { normalizeSearchText } from '../../text/normalizeSearchText.js';
import { buildSearchVector } from '../../text/textSearch.js';
import { listCitiesWithin } from './nearbyCities.js';
import type { PlaceInput } from './schemas.js';

const CITY_RADIUS_KM = 50;
/** The city list's aliases do not serve here: most of them are wards and former provinces. */
const SYNONYMS: Record<string, string[]> = { 'vn-ho-chi-minh': ['Sài Gòn', 'HCM', 'TPHCM'] };
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const LATIN_WORDS = /^[a-z]+([ '-][a-z]+)+$/;

/** `とうきょう` gives `toukyou` and `tokyo`; `しんばし` gives `shinbashi` and `shimbashi`. */
function listRomanizations(text: string): string[] {
  if (!KANA.test(text)) return [];
  const typed = toRomaji(text.normalize('NFKC')).replace(/['-]/g, '');
  const signposted = typed.replace(/o[ou]/g, 'o').replace(/uu/g, 'u');
  return [...new Set([typed, signposted, signposted.replace(/n(?=[bmp])/g, 'm')])];
}

/** Both languages' names of the cities in the address, so that `osaka` finds `大阪市`. */
function listCityNames(place: PlaceInput): string[] {
  const address = normalizeSearchText(place.address);
  return listCitiesWithin(place, CITY_RADIUS_KM)
    .map(({ id, nameVi, nameJa }) => [nameVi.replace('TP. ', ''), nameJa, ...(SYNONYMS[id] ?? [])])
    .map((names) => names.map(normalizeSearchText))
    .filter((names) => names.some((name) => address.includes(name)))
    .flatMap((names) => [...names, ...names.map((name) => name.replaceAll(' ', ''))]);
}

/** A station gets no city names: they would bury 東京 among the hundreds of stations in Tokyo. */
export function buildPlaceSearchVector(place: PlaceInput): string {
  const { name, reading, address, licenceNumber, category } = place;
  const extraTerms = category === 'station' ? [`${name}駅 ga eki station`] : listCityNames(place);
  const romanizations = listRomanizations(reading || name);
  return buildSearchVector(name, reading, address, licenceNumber, ...romanizations, ...extraTerms);
}

/** A query, and its Latin words joined, since a reading has no spaces: `shin osaka` finds 新大阪. */
export function listPlaceSpellings(query = ''): string[] {
  const text = normalizeSearchText(query);
  return LATIN_WORDS.test(text) ? [text, text.replace(/[ '-]/g, '')] : [query];
}
