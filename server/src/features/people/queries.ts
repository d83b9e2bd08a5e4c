import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { findCity } from '../cities/cityList.js';
import type { Position } from '../places/position.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { PeopleQuery, Person } from './schemas.js';

interface PersonRow {
  id: string;
  displayName: string;
  author: AuthorRow;
  cityId: string | null;
  distanceKm: number | null;
  sortDistance: number;
}

/**
 * Members without a distance come last. The order uses whole kilometres, since a client can decode
 * the cursor and an exact distance would disclose more than the response does.
 */
export async function listPeople({ database, config, viewer }: MemberContext, query: PeopleQuery) {
  const page = await queryPage<PersonRow>(
    database,
    {
      sql: `SELECT u.id, u.display_name AS "displayName", u.city_id AS "cityId",
              ${buildAuthorSql('u.id')} AS author,
              km AS "distanceKm", coalesce(km, 'Infinity') AS "sortDistance"
            FROM users u, round(convert_chord_to_km(
              u.approx_unit_vector <-> to_unit_vector($2, $3)
            )) km
            WHERE u.discoverable AND NOT u.banned AND NOT u.hidden AND u.deleted_at IS NULL
              AND u.id <> $1
              AND ($4::text IS NULL OR u.city_id = $4)
              AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = u.id)
              AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = u.id AND blocked_id = $1)`,
      values: [viewer.id, query.lat, query.lng, query.cityId],
      orderBy: ['sortDistance', 'displayName', 'id'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, ({ author, cityId, distanceKm }): Person => ({
    ...toAuthor(config, author),
    city: findCity(cityId),
    distanceKm,
  }));
}

/** Returns false, and stores nothing, unless the member has opted in. */
export async function updatePosition(database: Queryable, userId: string, { lat, lng }: Position) {
  const { rowCount } = await database.query(
    `UPDATE users SET approx_lat = round($2::numeric, 2), approx_lng = round($3::numeric, 2)
     WHERE id = $1 AND discoverable`,
    [userId, lat, lng],
  );
  return rowCount === 1;
}
