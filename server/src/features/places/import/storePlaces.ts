import type { Database, Queryable } from '../../../database/pool.js';
import { queryRow } from '../../../database/query.js';
import { runTransaction } from '../../../database/transaction.js';
import { INPUT_COLUMNS_SQL, toPlaceValues } from '../placeQueries.js';
import type { PlaceInput } from '../schemas.js';

const BATCH_SIZE = 2000;
/** A row this close to a moderator's place of the same name and category is that place. */
const SAME_PLACE_KM = 0.2;

interface PlaceCounts {
  addedCount: number;
  updatedCount: number;
}

function qualifyColumns(alias: string): string {
  return INPUT_COLUMNS_SQL.replace(/\w+/g, `${alias}.$&`);
}

/** Copies `places` into the temporary table `incoming`, with the action that each row needs. */
async function stagePlaces(transaction: Queryable, places: Map<string, PlaceInput>) {
  await transaction.query(
    `CREATE TEMPORARY TABLE incoming ON COMMIT DROP AS
     SELECT import_key, ${INPUT_COLUMNS_SQL}, 'add' AS action FROM places WITH NO DATA`,
  );
  const rows = [...places].map(([importKey, place]) => [importKey, ...toPlaceValues(place), 'add']);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const tuples = batch.map(
      (row, rowIndex) =>
        `(${row.map((_value, index) => `$${rowIndex * row.length + index + 1}`).join()})`,
    );
    await transaction.query(`INSERT INTO incoming VALUES ${tuples.join()}`, batch.flat());
  }
  await transaction.query(
    `UPDATE incoming i SET action = 'skip' FROM places p
     WHERE (p.country, p.category, p.name) = (i.country, i.category, i.name) AND p.import_key IS NULL
       AND convert_chord_to_km(p.unit_vector <-> to_unit_vector(i.lat, i.lng)) < $1`,
    [SAME_PLACE_KM],
  );
  await transaction.query(
    `UPDATE incoming i SET action = CASE
       WHEN p.edited_at IS NULL AND (${qualifyColumns('p')}) IS DISTINCT FROM (${qualifyColumns('i')})
       THEN 'update' ELSE 'skip' END
     FROM places p WHERE p.import_key = i.import_key`,
  );
}

/**
 * Adds new places and updates earlier imports, all or nothing. A place that a moderator added or
 * edited stays as it is. With `isPreview`, it returns the same counts and stores nothing.
 */
export function storePlaces(
  database: Database,
  places: Map<string, PlaceInput>,
  { isPreview = false } = {},
): Promise<PlaceCounts> {
  return runTransaction(database, async (transaction) => {
    await stagePlaces(transaction, places);
    if (!isPreview) {
      // Neighbours then share the table's pages, so a search by city or distance reads few of them.
      await transaction.query(
        `INSERT INTO places (import_key, ${INPUT_COLUMNS_SQL})
         SELECT import_key, ${INPUT_COLUMNS_SQL} FROM incoming WHERE action <> 'skip'
         ORDER BY round(lat * 4), round(lng * 4), name
         ON CONFLICT (import_key) DO UPDATE
         SET (${INPUT_COLUMNS_SQL}) = (${qualifyColumns('excluded')})
         WHERE places.edited_at IS NULL`,
      );
      await transaction.query('ANALYZE places');
    }
    return queryRow<PlaceCounts>(
      transaction,
      `SELECT count(*) FILTER (WHERE action = 'add')::integer AS "addedCount",
         count(*) FILTER (WHERE action = 'update')::integer AS "updatedCount"
       FROM incoming`,
    );
  });
}
