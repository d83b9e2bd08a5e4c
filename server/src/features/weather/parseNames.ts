import { CellError } from '../../csv/cellSchema.js';
import { normalizeSearchText } from '../../text/normalizeSearchText.js';
import { cityEntries } from '../cities/cityList.js';
import type { City } from '../cities/schemas.js';
import { conditionSchema, type Condition } from './schemas.js';

/** Includes the names that the app shows. */
const CONDITION_ALIASES: Record<Condition, string[]> = {
  sunny: ['clear', 'nắng', '晴れ'],
  partly_cloudy: ['nắng nhẹ', '晴れ時々曇り'],
  cloudy: ['nhiều mây', '曇り', 'くもり'],
  fog: ['sương mù', '霧'],
  showers: ['mưa rào', 'にわか雨'],
  rain: ['mưa', '雨'],
  storm: ['thunderstorm', 'mưa dông', '雷雨'],
  snow: ['tuyết', '雪'],
};

const buildNameKey = (name: string) => normalizeSearchText(name).replace(/[^\p{L}\p{N}]/gu, '');

const cityIndex = cityEntries.map(({ city, aliases }) => ({
  city,
  nameKeys: [city.id, city.nameVi, city.nameJa, city.nameJa.replace(/市$/, '')].map(buildNameKey),
  aliasKeys: aliases.map(buildNameKey),
}));

export function parseCity(text: string): City {
  const key = buildNameKey(text);
  const nameMatches = cityIndex.filter(({ nameKeys }) => nameKeys.includes(key));
  const [match, otherMatch] =
    nameMatches.length > 0
      ? nameMatches
      : cityIndex.filter(({ aliasKeys }) => aliasKeys.includes(key));
  if (!match) throw new CellError('unknown_city');
  if (otherMatch) throw new CellError('ambiguous_city');
  return match.city;
}

const conditionsByKey = new Map(
  conditionSchema.options.flatMap((condition) =>
    [condition, ...CONDITION_ALIASES[condition]].map((name) => [buildNameKey(name), condition]),
  ),
);

export function parseCondition(text: string): Condition {
  const condition = conditionsByKey.get(buildNameKey(text));
  if (!condition) throw new CellError('unknown_condition');
  return condition;
}
