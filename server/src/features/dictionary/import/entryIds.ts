import { hash } from 'node:crypto';
import type { Queryable } from '../../../database/pool.js';
import { queryRows } from '../../../database/query.js';
import type { Entry } from '../entry.js';
import { getFormKey, groupByForm } from './entryIndex.js';

type EntryIdentity = Pick<Entry, 'forms' | 'senses'>;

interface PreviousEntry extends EntryIdentity {
  id: string;
}

const ID_LENGTH = 10;
const GLOSS_WEIGHT = 2;

/** The Jaccard index: 1 for equal sets, 0 for disjoint ones. */
function computeOverlap(left: string[], right: string[]): number {
  const rightSet = new Set(right);
  const sharedCount = [...new Set(left)].filter((item) => rightSet.has(item)).length;
  return sharedCount / (new Set([...left, ...right]).size || 1);
}

export function computeGlossSimilarity(left: string[], right: string[]): number {
  const listWords = (glosses: string[]) => glosses.join(' ').toLowerCase().match(/\w+/g) ?? [];
  return computeOverlap(listWords(left), listWords(right));
}

function computeSimilarity(left: EntryIdentity, right: EntryIdentity): number {
  const listGlosses = ({ senses }: EntryIdentity) => senses.flatMap((sense) => sense.glosses);
  return (
    GLOSS_WEIGHT * computeGlossSimilarity(listGlosses(left), listGlosses(right)) +
    computeOverlap(left.forms.map(getFormKey), right.forms.map(getFormKey))
  );
}

const hashText = (text: string) => hash('sha256', text, 'base64url').slice(0, ID_LENGTH);

/** Derived from the content, so that servers that import the same EDICT give the same ids. */
function computeContentId({ forms, senses }: Entry): string {
  return hashText(
    JSON.stringify([forms.map(getFormKey).sort(), senses.map((sense) => sense.glosses)]),
  );
}

/**
 * Pairs each entry with a previous one that shares a form. Where several do (バス is bus, bath and
 * bass), the most similar pairs are matched first.
 */
function matchChangedEntries(entries: Entry[], previousEntries: PreviousEntry[]) {
  const previousByForm = groupByForm(previousEntries);
  const pairs = entries.flatMap((entry) => {
    const candidates = entry.forms.flatMap((form) => previousByForm.get(getFormKey(form)) ?? []);
    return [...new Set(candidates)].map((previous) => {
      return { entry, id: previous.id, similarity: computeSimilarity(entry, previous) };
    });
  });

  const idsByEntry = new Map<Entry, string>();
  const matchedIds = new Set<string>();
  for (const { entry, id } of pairs.sort((left, right) => right.similarity - left.similarity)) {
    if (idsByEntry.has(entry) || matchedIds.has(id)) continue;
    idsByEntry.set(entry, id);
    matchedIds.add(id);
  }
  return idsByEntry;
}

/** EDICT has no ids, so each entry inherits that of the stored entry which it continues. */
export async function assignEntryIds(
  database: Queryable,
  entries: Entry[],
): Promise<Map<string, Entry>> {
  const idRows = await queryRows<{ id: string }>(database, 'SELECT id FROM dictionary_entries');
  const usedIds = new Set(idRows.map(({ id }) => id));
  const entriesById = new Map<string, Entry>();
  const changedEntries = new Map<Entry, string>();
  for (const entry of entries) {
    const id = computeContentId(entry);
    if (usedIds.has(id) && !entriesById.has(id)) entriesById.set(id, entry);
    else changedEntries.set(entry, id);
  }

  const previousEntries = await queryRows<PreviousEntry>(
    database,
    `SELECT id, content->'forms' AS forms, content->'senses' AS senses
     FROM dictionary_entries WHERE id IN (SELECT unnest($1::text[])) ORDER BY is_retired`,
    [[...usedIds].filter((id) => !entriesById.has(id))],
  );
  const inheritedIds = matchChangedEntries([...changedEntries.keys()], previousEntries);
  for (const [entry, contentId] of changedEntries) {
    let newId = contentId;
    while (usedIds.has(newId)) newId = hashText(newId);
    const id = inheritedIds.get(entry) ?? newId;
    usedIds.add(id);
    entriesById.set(id, entry);
  }
  return entriesById;
}
