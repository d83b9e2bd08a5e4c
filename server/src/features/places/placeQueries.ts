import type { ViewerContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { NotFoundError, requireFound } from '../../http/errors.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { listCitiesWithin } from './nearbyCities.js';
import { buildPlaceSearchVector } from './placeSearch.js';
import { findOwnReview } from './reviewQueries.js';
import type { Place, PlaceInput } from './schemas.js';

const MAP_RADIUS_KM = 200;

export const PLACE_COLUMNS_SQL = `p.id, p.name, p.reading, p.category, p.country, p.address, p.phone,
  p.lat, p.lng, p.rating_avg AS "ratingAvg", p.rating_count AS "ratingCount"`;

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
  await runStatement(
    database,
    `INSERT INTO places (id, created_by, ${INPUT_COLUMNS_SQL})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [place.id, place.createdBy, ...toPlaceValues(place)],
  );
}

export async function updatePlace(database: Queryable, id: string, place: PlaceInput) {
  const { rowCount } = await runStatement(
    database,
    `UPDATE places SET edited_at = now(),
       (${INPUT_COLUMNS_SQL}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     WHERE id = $1`,
    [id, ...toPlaceValues(place)],
  );
  if (rowCount === 0) throw new NotFoundError('place');
}
