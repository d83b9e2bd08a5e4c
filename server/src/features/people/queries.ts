import type { MemberContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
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

const KM_SQL = 'round(convert_chord_to_km(chord))';

/**
 * Members without a distance come last. The order uses whole kilometres, since a client can decode
 * the cursor and an exact distance would disclose more than the response does.
 */
export async function listPeople({ database, config, viewer }: MemberContext, query: PeopleQuery) {
  const values: unknown[] = [viewer.id, query.lat, query.lng];
  const page = await queryPage<PersonRow>(
    database,
    {
      sql: `SELECT id, "displayName", "cityId", ${buildAuthorSql('person.id')} AS author,
              ${KM_SQL} AS "distanceKm", coalesce(${KM_SQL}, 'Infinity') AS "sortDistance"
            FROM (
              SELECT id, display_name AS "displayName", city_id AS "cityId",
                approx_unit_vector <-> (SELECT to_unit_vector($2, $3)) AS chord
              FROM users
              WHERE discoverable AND NOT banned AND NOT hidden AND deleted_at IS NULL AND id <> $1
                AND ${buildFiltersSql(values, { 'city_id =': query.cityId })}
                AND id <> ALL (ARRAY(
                  SELECT blocked_id FROM blocks WHERE blocker_id = $1
                  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1
                ))
              OFFSET 0
            ) person`,
      values,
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
  const { rowCount } = await runStatement(
    database,
    `UPDATE users SET approx_lat = round($2::numeric, 2), approx_lng = round($3::numeric, 2)
     WHERE id = $1 AND discoverable`,
    [userId, lat, lng],
  );
  return rowCount === 1;
}
