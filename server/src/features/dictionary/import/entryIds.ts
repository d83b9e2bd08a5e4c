import { createHash } from 'node:crypto';
import type { Entry } from '../entry.js';
import { getFormKey, groupByForm } from './entryIndex.js';

type EntryIdentity = Pick<Entry, 'forms' | 'senses'>;

export interface PreviousEntry extends EntryIdentity {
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

/** Derived from the content, so that servers that import the same EDICT give the same ids. */
function createId({ forms, senses }: Entry, usedIds: Set<string>): string {
  let id = JSON.stringify([forms.map(getFormKey).sort(), senses.map((sense) => sense.glosses)]);
  do {
    id = createHash('sha256').update(id).digest('base64url').slice(0, ID_LENGTH);
  } while (usedIds.has(id));
  return id;
}

/**
 * EDICT has no ids, so an entry inherits the id of a previous entry with which it shares a form.
 * Where several share one (バス is bus, bath and bass), the most similar pairs are matched first.
 */
export function assignEntryIds(
  entries: Entry[],
  previousEntries: PreviousEntry[],
): Map<string, Entry> {
  const previousByForm = groupByForm(previousEntries);
  const pairs = entries.flatMap((entry) => {
    const candidates = entry.forms.flatMap((form) => previousByForm.get(getFormKey(form)) ?? []);
    return [...new Set(candidates)].map((previous) => {
      return { entry, id: previous.id, similarity: computeSimilarity(entry, previous) };
    });
  });

  const entriesById = new Map<string, Entry>();
  const unmatchedEntries = new Set(entries);
  for (const { entry, id } of pairs.sort((left, right) => right.similarity - left.similarity)) {
    if (!entriesById.has(id) && unmatchedEntries.delete(entry)) entriesById.set(id, entry);
  }

  const usedIds = new Set(previousEntries.map(({ id }) => id));
  for (const entry of unmatchedEntries) {
    const id = createId(entry, usedIds);
    usedIds.add(id);
    entriesById.set(id, entry);
  }
  return entriesById;
}
