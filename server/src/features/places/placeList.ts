import { addParameter, buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { buildFilteredListSql, type FilteredList } from '../../http/filteredList/index.js';
import { mapPage, queryPage, type Page, type PageOrder } from '../../http/pagination.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { PLACE_COLUMNS_SQL } from './placeQueries.js';
import { listPlaceSpellings } from './placeSearch.js';
import type { PlaceQuery, PlaceSummary } from './schemas.js';

const KANJI = /\p{sc=Han}/u;
/** A scan by distance costs several times as much per row as one by name. */
const NEAREST_SAMPLE_SIZE = 60;

type PlaceRow = Omit<PlaceSummary, 'distanceKm'>;

function toPlaceSummary(row: PlaceRow, distanceKm: number | null): PlaceSummary {
  const { id, name, reading, category, country, address, phone, lat, lng, ratingAvg, ratingCount } =
    row;
  return {
    id,
    name,
    reading,
    category,
    country,
    address,
    phone,
    lat,
    lng,
    ratingAvg,
    ratingCount,
    distanceKm,
  };
}

function buildPlaceList(values: unknown[], query: PlaceQuery) {
  return {
    table: 'places',
    alias: 'p',
    scopeSql: buildFiltersSql(values, {
      'p.country =': query.country,
      'p.category =': query.category,
    }),
    filter: buildSearchFilter(values, ...listPlaceSpellings(query.q)),
  };
}

/**
 * Before version 17, PostgreSQL orders by a GiST index only when the distance is the sole sort key.
 * So a subquery takes the rows by distance, with their ties, and `order` sorts those by id.
 */
function createDistanceOrder(order: PageOrder): PageOrder {
  const buildRowsSql = (selectSql: string, rowCountSql = order.rowCountSql) =>
    order.buildRowsSql(
      `SELECT * FROM (${selectSql}) page WHERE ${order.cursorSql}
       ORDER BY chord FETCH FIRST (${rowCountSql}) ROWS WITH TIES`,
      rowCountSql,
    );
  return { ...order, buildRowsSql };
}

async function listNearestPlaces(database: Queryable, query: PlaceQuery) {
  const values: unknown[] = [query.lat, query.lng];
  // A subquery is evaluated once, not for each row.
  const chordSql = 'p.unit_vector <-> (SELECT to_unit_vector($1, $2)) AS chord';
  const list: FilteredList = {
    ...buildPlaceList(values, query),
    columnsSql: `${PLACE_COLUMNS_SQL}, ${chordSql}`,
    keysSql: `p.id, ${chordSql}`,
    sampleSize: NEAREST_SAMPLE_SIZE,
  };
  function buildSql(pageOrder: PageOrder): string {
    const order = createDistanceOrder(pageOrder);
    const rowsSql = order.buildRowsSql(buildFilteredListSql(list, order));
    return `SELECT *, convert_chord_to_km(chord) AS "distanceKm" FROM (${rowsSql}) nearest`;
  }
  const page = await queryPage<PlaceSummary & { chord: number }>(
    database,
    { sql: buildSql, values, orderBy: ['chord', 'id'], direction: 'ASC' },
    query,
  );
  return mapPage(page, (row) => toPlaceSummary(row, row.distanceKm));
}

/** The station named exactly as the query comes first: 東京 is also in hundreds of addresses. */
async function listPlacesByName(database: Queryable, query: PlaceQuery) {
  const values: unknown[] = [];
  const list: FilteredList = {
    ...buildPlaceList(values, query),
    columnsSql: `${PLACE_COLUMNS_SQL}, p.name AS "sortName"`,
    keysSql: 'p.id, p.name AS "sortName"',
  };
  const isNamedStationSql = KANJI.test(query.q ?? '')
    ? `(p.name = ${addParameter(values, query.q)} AND p.category = 'station')`
    : 'false';
  const stationsSql = `SELECT ${PLACE_COLUMNS_SQL}, '' AS "sortName" FROM places p
    WHERE ${list.scopeSql} AND ${isNamedStationSql}`;
  const otherPlaces = { ...list, scopeSql: `${list.scopeSql} AND NOT ${isNamedStationSql}` };

  const page = await queryPage<PlaceRow & { sortName: string }>(
    database,
    {
      sql: (order) =>
        `${stationsSql} UNION ALL (${order.buildRowsSql(buildFilteredListSql(otherPlaces, order))})`,
      values,
      orderBy: ['sortName', 'id'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, (row) => toPlaceSummary(row, null));
}

export function queryPlaces(database: Queryable, query: PlaceQuery): Promise<Page<PlaceSummary>> {
  return query.lat === undefined
    ? listPlacesByName(database, query)
    : listNearestPlaces(database, query);
}
