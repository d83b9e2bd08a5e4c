import type { ViewerContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRows } from '../../database/query.js';
import { NotFoundError, requireFound } from '../../http/errors.js';
import { mapPage, queryPage, type Page } from '../../http/pagination.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { listCitiesWithin } from './nearbyCities.js';
import { buildPlaceSearchQuery, buildPlaceSearchVector } from './placeSearch.js';
import { findOwnReview } from './reviewQueries.js';
import type { Place, PlaceInput, PlaceQuery, PlaceSummary } from './schemas.js';

const MAP_RADIUS_KM = 200;
const KANJI = /\p{sc=Han}/u;

const PLACE_COLUMNS_SQL = `p.id, p.name, p.reading, p.category, p.country, p.address, p.phone,
  p.lat, p.lng, p.rating_avg AS "ratingAvg", p.rating_count AS "ratingCount"`;

const FILTER_SQL = `($1::text IS NULL OR p.country = $1)
  AND ($2::text IS NULL OR p.category = $2)
  AND ($3::tsquery IS NULL OR p.search_vector @@ $3)`;

/** The columns that a moderator or an import sets, in the order of `toPlaceValues`. */
export const INPUT_COLUMNS_SQL = `name, reading, category, country, address, phone, website,
  licence_number, lat, lng, search_vector`;

export function toPlaceValues(place: PlaceInput) {
  return [
    place.name,
    place.reading || null,
    place.category,
    place.country,
    place.address,
    place.phone || null,
    place.website || null,
    place.licenceNumber || null,
    place.lat,
    place.lng,
    buildPlaceSearchVector(place),
  ];
}

function getFilterValues({ country, category, q }: PlaceQuery) {
  return [country, category, buildPlaceSearchQuery(q)];
}

/**
 * Before version 17, PostgreSQL orders by a GiST index only when the distance is the sole sort key.
 * So the subquery takes one page by distance, with its ties, and `queryPage` sorts those by id. The
 * subquery must apply the cursor itself: `queryPage` binds its keys after `values`, as $7 and $8.
 */
async function listNearestPlaces(database: Queryable, query: PlaceQuery) {
  const chordSql = 'p.unit_vector <-> to_unit_vector($4, $5)';
  const page = await queryPage<PlaceSummary & { chord: number }>(
    database,
    {
      sql: `SELECT *, convert_chord_to_km(chord) AS "distanceKm" FROM (
              SELECT ${PLACE_COLUMNS_SQL}, ${chordSql} AS chord FROM places p
              WHERE ${FILTER_SQL} ${query.cursor ? `AND (${chordSql}, p.id) > ($7, $8)` : ''}
              ORDER BY chord FETCH FIRST ($6::integer) ROWS WITH TIES
            ) nearest`,
      values: [...getFilterValues(query), query.lat, query.lng, query.limit + 1],
      orderBy: ['chord', 'id'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, ({ chord, ...place }) => place);
}

/** The station named exactly as the query comes first: 東京 is also in hundreds of addresses. */
async function listPlacesByName(database: Queryable, query: PlaceQuery) {
  const matchesSql = `SELECT ${PLACE_COLUMNS_SQL}, NULL AS "distanceKm" FROM places p WHERE ${FILTER_SQL}`;
  const isNamedSql = `p.name = $4 AND p.category = 'station'`;
  const stationName = KANJI.test(query.q ?? '') ? query.q : null;
  const values = [...getFilterValues(query), stationName];

  const [stations, page] = await Promise.all([
    stationName && !query.cursor
      ? queryRows<PlaceSummary>(database, `${matchesSql} AND ${isNamedSql} ORDER BY p.id`, values)
      : [],
    queryPage<PlaceSummary>(
      database,
      {
        sql: `${matchesSql} AND ($4::text IS NULL OR NOT (${isNamedSql}))`,
        values,
        orderBy: ['name', 'id'],
        direction: 'ASC',
      },
      query,
    ),
  ]);
  return { ...page, items: [...stations, ...page.items] };
}

export function listPlaces(database: Queryable, query: PlaceQuery): Promise<Page<PlaceSummary>> {
  return query.lat === undefined
    ? listPlacesByName(database, query)
    : listNearestPlaces(database, query);
}

export async function getPlace(context: ViewerContext, id: string): Promise<Place> {
  const row = await queryOptionalRow<Omit<Place, 'nearbyCities' | 'myReview'>>(
    context.database,
    `SELECT ${PLACE_COLUMNS_SQL}, p.website, p.licence_number AS "licenceNumber",
       p.created_by AS "createdBy", ${buildIsSavedSql('p.id')} AS "isSaved",
       ARRAY(
         SELECT count(r.id)::integer FROM generate_series(1, 5) star_value
         LEFT JOIN reviews r ON r.place_id = p.id AND r.stars = star_value AND NOT r.hidden
         GROUP BY star_value ORDER BY star_value
       ) AS "starCounts"
     FROM places p WHERE p.id = $2`,
    [context.viewer?.id, id],
  );
  const place = requireFound(row, 'place');
  return {
    ...place,
    nearbyCities: listCitiesWithin(place, MAP_RADIUS_KM),
    myReview: await findOwnReview(context, id),
  };
}

export async function assertPlaceExists(database: Queryable, id: string): Promise<void> {
  requireFound(await queryOptionalRow(database, 'SELECT FROM places WHERE id = $1', [id]), 'place');
}

export async function insertPlace(
  database: Queryable,
  place: PlaceInput & Pick<Place, 'id' | 'createdBy'>,
): Promise<void> {
  await database.query(
    `INSERT INTO places (id, created_by, ${INPUT_COLUMNS_SQL})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [place.id, place.createdBy, ...toPlaceValues(place)],
  );
}

export async function updatePlace(database: Queryable, id: string, place: PlaceInput) {
  const { rowCount } = await database.query(
    `UPDATE places SET edited_at = now(),
       (${INPUT_COLUMNS_SQL}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     WHERE id = $1`,
    [id, ...toPlaceValues(place)],
  );
  if (rowCount === 0) throw new NotFoundError('place');
}
