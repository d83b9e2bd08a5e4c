/** Random posts and queries, to compare a filtered list with a plain filter over an array. */
import fc from 'fast-check';
import { expect } from 'vitest';
import { HOUR_MS } from '../../src/clock.js';
import { buildSearchVector } from '../../src/text/textSearch.js';

const POST_COUNT = 4000;
const PAGE_COUNT = 3;
/** One post in this many has the word. */
const WORD_INTERVALS = {
  nha: 2,
  nhanh: 12,
  tien: 30,
  tieng: 70,
  kotatsu: 250,
  東京都: 40,
  京都: 90,
};
const QUERIES = [
  'nha',
  'nha tien',
  'nhanh ti',
  'tien',
  'tieng',
  'ko',
  '京',
  '東京都',
  '東京都 nha',
  'xyz',
];

export const createOptionalArbitrary = (...values) => fc.constantFrom(undefined, ...values);

export const commonQueryFields = {
  q: createOptionalArbitrary(...QUERIES),
  limit: fc.constantFrom(1, 5, 20, 100),
};

/** Mostly a steady rate, with runs of posts at one instant and rare gaps of weeks. */
const gapHoursArbitrary = fc.oneof(
  { arbitrary: fc.double({ min: 0, max: 1, noNaN: true }).map((value) => value * 4), weight: 100 },
  { arbitrary: fc.integer({ min: 1, max: 3 }), weight: 600 },
  { arbitrary: fc.constant(0), weight: 300 },
  { arbitrary: fc.constant(1000), weight: 1 },
);

const wordsArbitrary = fc
  .tuple(...Object.values(WORD_INTERVALS).map((interval) => fc.nat(interval - 1)))
  .map((draws) => Object.keys(WORD_INTERVALS).filter((_word, index) => draws[index] === 0));

/** Posts with the arbitrary `fields`, in the lists' order. */
export function generatePosts(fields) {
  const arbitrary = fc.record({ ...fields, words: wordsArbitrary, gapHours: gapHoursArbitrary });
  let timeMs = Date.now();
  return fc
    .sample(arbitrary, { seed: 1, numRuns: POST_COUNT, unbiased: true })
    .map((post, index) => {
      timeMs -= post.gapHours * HOUR_MS;
      return {
        ...post,
        id: `00000000-0000-4000-8000-${String(POST_COUNT - index).padStart(12, '0')}`,
        time: new Date(timeMs).toISOString(),
        vector: buildSearchVector(...post.words),
      };
    });
}

/** Japanese matches anywhere, the last term as a prefix, and other terms as whole words. */
function hasWords({ words }, query: string | undefined): boolean {
  const terms = query?.split(' ') ?? [];
  return terms.every((term, index) =>
    words.some((word) => {
      if (/\p{sc=Han}/u.test(term)) return word.includes(term);
      return index === terms.length - 1 ? word.startsWith(term) : word === term;
    }),
  );
}

export const isUnsetOrEqual = (filterValue, value) =>
  filterValue === undefined || filterValue === value;

async function listFirstIds(api, path: string, query) {
  const ids: string[] = [];
  let cursor;
  for (let pageIndex = 0; pageIndex < PAGE_COUNT && cursor !== null; pageIndex++) {
    const { body } = await api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  return ids;
}

/** For random queries, the first pages of `path` are the `posts` that have the words and `isMatch`. */
export function assertListMatchesModel({ api, path, posts, queryFields, isMatch }) {
  const property = fc.asyncProperty(fc.record(queryFields), async (query) => {
    const expectedIds = posts
      .filter((post) => hasWords(post, query.q) && isMatch(post, query))
      .slice(0, PAGE_COUNT * query.limit)
      .map(({ id }) => id);
    expect(await listFirstIds(api, path, query)).toEqual(expectedIds);
  });
  return fc.assert(property, { seed: 1, numRuns: 300, unbiased: true });
}
