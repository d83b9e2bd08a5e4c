import type { Queryable } from '../../../database/pool.js';
import { queryRows } from '../../../database/query.js';
import type { Entry } from '../entry.js';
import { computeGlossSimilarity } from '../import/entryIds.js';

export interface SenseCorrection {
  entryId: string;
  senseNumber: number;
  glosses: string[];
  meanings: string[];
}

const MIN_GLOSS_SIMILARITY = 0.3;

/**
 * Sets the corrected meanings on the sense whose English is closest to the one that was corrected,
 * since EDICT renumbers and rewords senses. Returns false when `entry` no longer has that sense.
 */
export function applyCorrection(entry: Entry, correction: SenseCorrection): boolean {
  const [closest] = entry.senses
    .map((sense, index) => ({
      sense,
      similarity: computeGlossSimilarity(sense.glosses, correction.glosses),
      distance: Math.abs(index + 1 - correction.senseNumber),
    }))
    .sort((left, right) => right.similarity - left.similarity || left.distance - right.distance);
  const isOnlySense = entry.senses.length === 1 && correction.senseNumber === 1;
  if (!closest || (closest.similarity < MIN_GLOSS_SIMILARITY && !isOnlySense)) return false;
  closest.sense.meanings = correction.meanings;
  return true;
}

/** Applies every accepted correction, the latest last. Returns a message for each stale one. */
export async function applyAcceptedCorrections(
  database: Queryable,
  entriesById: Map<string, Entry>,
): Promise<string[]> {
  const corrections = await queryRows<SenseCorrection>(
    database,
    `SELECT entry_id AS "entryId", sense_number AS "senseNumber", glosses, meanings
     FROM dictionary_corrections WHERE status = 'accepted' ORDER BY decided_at`,
  );
  return corrections.flatMap((correction) => {
    const entry = entriesById.get(correction.entryId);
    if (entry && applyCorrection(entry, correction)) return [];
    return `accepted correction: stale: entry ${correction.entryId} has no sense "${correction.glosses[0]}"`;
  });
}
