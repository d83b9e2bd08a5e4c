import { z } from 'zod';
import { createCsvIssue } from '../../../csv/csvIssues.js';
import type { CsvColumns } from '../../../csv/findTable.js';
import { parseCsv } from '../../../csv/parseCsv.js';
import { normalizeSearchText } from '../../../text/normalizeSearchText.js';
import type { Country } from '../../cities/schemas.js';
import { placeInputSchema, type PlaceCategory, type PlaceInput } from '../schemas.js';

/** Values for a column that the file lacks or a cell that is blank. */
export interface PlaceDefaults {
  category?: string;
  country?: string;
}

const CATEGORY_NAMES: Record<PlaceCategory, string[]> = {
  language_centre: ['language center', 'Trung tâm tiếng Nhật', '日本語センター'],
  labour_export: ['labor export', 'labour export company', 'Công ty XKLĐ', '送り出し機関'],
  study_abroad: ['study abroad agency', 'Công ty du học', '留学エージェント'],
  station: ['train station', 'Nhà ga', 'Ga', '駅'],
  supermarket: ['Siêu thị', 'スーパー'],
  school: ['Trường học', '学校'],
  organisation: ['organization', 'Tổ chức', '団体'],
};
const COUNTRY_NAMES: Record<Country, string[]> = {
  VN: ['Vietnam', 'ベトナム'],
  JP: ['Japan', 'Nhật Bản', 'Nhật', '日本'],
};
const CLOSED_NAMES = {
  true: ['1', '1.0', 'yes', 'y', 'x', 'closed', 'có'],
  false: ['0', '0.0', 'no', 'n', 'open', 'không'],
};

function getColumns(defaults: PlaceDefaults): CsvColumns {
  return {
    name: {
      isRequired: true,
      aliases: ['place name', 'tên', 'tên địa điểm', '名称', '名前', '駅名'],
    },
    reading: { aliases: ['name kana', 'kana', 'cách đọc', '読みがな', 'ふりがな', 'フリガナ'] },
    category: { isRequired: !defaults.category, aliases: ['loại', 'loại địa điểm', 'カテゴリー'] },
    country: { isRequired: !defaults.country, aliases: ['quốc gia', '国'] },
    address: { isRequired: true, aliases: ['địa chỉ', '住所', '所在地'] },
    phone: { aliases: ['tel', 'phone number', 'điện thoại', 'số điện thoại', 'SĐT', '電話番号'] },
    website: { aliases: ['url', 'trang web', 'ウェブサイト'] },
    licenceNumber: {
      aliases: ['licence', 'license', 'license number', 'số giấy phép', '許可番号'],
    },
    lat: { isRequired: true, aliases: ['latitude', 'vĩ độ', '緯度'] },
    lng: { isRequired: true, aliases: ['lon', 'long', 'longitude', 'kinh độ', '経度'] },
    closed: { aliases: ['is closed', 'đã đóng cửa', '廃止'] },
  };
}

/** Returns a function from a key or one of its names to the key. It returns other text as it is. */
function createNameResolver(namesByKey: Record<string, string[]>) {
  const normalizeName = (name: string) => normalizeSearchText(name).replace(/[ _-]/g, '');
  const keysByName = new Map(
    Object.entries(namesByKey).flatMap(([key, names]) =>
      [key, ...names].map((name) => [normalizeName(name), key] as const),
    ),
  );
  return (text: string | undefined) => text && (keysByName.get(normalizeName(text)) ?? text);
}

export const resolveCategory = createNameResolver(CATEGORY_NAMES);
export const resolveCountry = createNameResolver(COUNTRY_NAMES);
const resolveClosed = createNameResolver(CLOSED_NAMES);

/** Degrees stay below 1,000, so a comma can only be the decimal separator. */
function parseDegrees(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  return Number(
    text
      .normalize('NFKC')
      .replace(',', '.')
      .replace(/\s*°?\s*[NE]?$/, ''),
  );
}

/** Gives null for a closed place, whose other cells are not validated. */
function createRowSchema(defaults: PlaceDefaults) {
  return z
    .object({
      closed: z
        .string()
        .transform(resolveClosed)
        .pipe(z.enum(['true', 'false']))
        .optional(),
    })
    .catchall(z.string())
    .transform((cells): unknown => {
      if (cells.closed === 'true') return null;
      return {
        ...cells,
        category: resolveCategory(cells.category ?? defaults.category),
        country: resolveCountry(cells.country ?? defaults.country),
        lat: parseDegrees(cells.lat),
        lng: parseDegrees(cells.lng),
      };
    })
    .pipe(placeInputSchema.nullable());
}

/** Rows with the same category, name and position (to about 10 m) describe one place. */
function buildImportKey({ category, name, lat, lng }: PlaceInput): string {
  return [category, normalizeSearchText(name), lat.toFixed(4), lng.toFixed(4)].join('|');
}

/** `places` is keyed by import key. An exact repeat of a row counts once. */
export function parsePlaceCsv(text: string, defaults: PlaceDefaults = {}) {
  const format = { columns: getColumns(defaults), rowSchema: createRowSchema(defaults) };
  const { records, issues } = parseCsv(text, format);
  const places = new Map<string, PlaceInput>();
  for (const { row, values: place } of records) {
    if (!place) continue;
    const importKey = buildImportKey(place);
    const earlierPlace = places.get(importKey);
    if (earlierPlace && JSON.stringify(earlierPlace) !== JSON.stringify(place)) {
      issues.push(createCsvIssue('conflicting_place', { row, column: 'name', value: place.name }));
    }
    places.set(importKey, place);
  }
  return { places, closedCount: records.filter(({ values }) => !values).length, issues };
}
