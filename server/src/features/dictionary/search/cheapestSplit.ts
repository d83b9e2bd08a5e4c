import type { Queryable } from '../../../database/pool.js';
import type { SearchItem } from '../schemas.js';
import { toSearchItem, type Lookup } from './lookup.js';
import { findKeyRows, findSummaries, type KeyRow } from './queries.js';
import type { KeyKind } from './searchKeys.js';

/** The units (characters or syllables) from `start` up to, not including, `end`. */
export interface Span {
  start: number;
  end: number;
  text: string;
  lookups: Lookup[];
}

/** An entry that a span may stand for. */
export interface Candidate {
  span: Span;
  lookup: Lookup;
  row: KeyRow;
}

interface SplitOptions {
  kind: KeyKind;
  unitCount: number;
  spans: Span[];
  /** What the language's grammar adds to a candidate's cost. */
  getContextCost?: (candidate: Candidate) => number;
}

/** The cheapest way to reach a position. Without `word`, its last unit is in no word. */
interface Path {
  cost: number;
  previous?: Path;
  word?: Candidate;
}

/** A word costs this less its score, so the split prefers few and popular words. */
const WORD_COST = 260;
const UNKNOWN_UNIT_COST = 400;

function listCandidates(span: Span, rowsByKey: Map<string, KeyRow[]>): Candidate[] {
  const candidates: Candidate[] = [];
  for (const lookup of span.lookups) {
    for (const row of rowsByKey.get(lookup.key) ?? []) {
      if (lookup.wordClassMask && (lookup.wordClassMask & row.wordClassMask) === 0) continue;
      candidates.push({ span, lookup, row });
    }
  }
  return candidates;
}

function getWordCost({ lookup, row }: Candidate): number {
  const bonus = row.spelling === lookup.spelling ? (lookup.spellingBonus ?? 0) : 0;
  return WORD_COST - lookup.score - row.score - bonus;
}

function findCheapestWords(
  { unitCount, spans, getContextCost = () => 0 }: SplitOptions,
  rowsByKey: Map<string, KeyRow[]>,
): Candidate[] {
  const candidatesByEnd = Array.from({ length: unitCount + 1 }, (): Candidate[] => []);
  for (const span of spans) candidatesByEnd[span.end]?.push(...listCandidates(span, rowsByKey));

  let best: Path = { cost: 0 };
  const paths = [best];
  for (const candidates of candidatesByEnd.slice(1)) {
    best = { cost: best.cost + UNKNOWN_UNIT_COST, previous: best };
    for (const word of candidates) {
      const previous = paths[word.span.start];
      if (!previous) continue;
      const cost = previous.cost + getWordCost(word) + getContextCost(word);
      if (cost < best.cost) best = { cost, previous, word };
    }
    paths.push(best);
  }

  const words: Candidate[] = [];
  for (let path: Path | undefined = best; path; path = path.previous) {
    if (path.word) words.unshift(path.word);
  }
  return words;
}

/** Finds the cheapest sequence of dictionary words that covers the units, in two round trips. */
export async function findCheapestSplit(
  database: Queryable,
  options: SplitOptions,
): Promise<SearchItem[]> {
  const keys = new Set<string>();
  for (const span of options.spans) {
    for (const lookup of span.lookups) keys.add(lookup.key);
  }
  const words = findCheapestWords(options, await findKeyRows(database, options.kind, [...keys]));
  const summariesById = await findSummaries(
    database,
    words.map(({ row }) => row.entryId),
  );
  return words.flatMap(({ span, lookup, row }) => {
    const summary = summariesById.get(row.entryId);
    if (!summary) return [];
    const item = toSearchItem(summary, lookup);
    return { ...item, match: { ...item.match, type: 'sentencePart', text: span.text } };
  });
}
