import { describe, expect, test } from 'vitest';
import { buildSearchVector } from '../../src/text/textSearch.js';
import { listAllIds } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { guest, database, createMember } = await startTestServer();
const seller = await createMember();

/** Enough for several windows, so that each plan of a filtered list decides some page. */
const LISTING_COUNT = 7000;
const WORDS = {
  everywhere: () => true,
  frequent: (index) => index % 10 === 0,
  occasional: (index) => index % 100 === 99,
  rare: (index) => index % 400 === 399,
  newest: (index) => index < 8,
  oldest: (index) => index >= LISTING_COUNT - 8,
  split: (index) => index < 8 || index >= LISTING_COUNT - 8,
};

const listings = Array.from({ length: LISTING_COUNT }, (_listing, index) => ({
  id: crypto.randomUUID(),
  index,
  price: index % 500 === 0 ? 90_000 : 1000 + (index % 7),
  vector: buildSearchVector(...Object.keys(WORDS).filter((word) => WORDS[word](index))),
}));
await database.query(
  `INSERT INTO listings (id, author_id, title, description, city_id, price_jpy, search_vector, created_at)
   SELECT id, $1, 'Xe đạp', '', 'jp-tokyo', price, vector, now() - index * interval '20 minutes'
   FROM jsonb_to_recordset($2) AS listing (id uuid, index integer, price integer, vector tsvector)`,
  [seller.id, JSON.stringify(listings)],
);

describe.each(Object.keys(WORDS))('a search for the word "%s"', (word) => {
  test.each([
    { range: 'no price range', minPrice: 0, maxPrice: undefined },
    { range: 'a frequent price', minPrice: 1003, maxPrice: 1003 },
    { range: 'a rare price', minPrice: 90_000, maxPrice: undefined },
  ])('with $range pages every match, newest first', async ({ minPrice, maxPrice }) => {
    const expectedIds = listings
      .filter(({ index }) => WORDS[word](index))
      .filter(({ price }) => price >= minPrice && price <= (maxPrice ?? Infinity))
      .map(({ id }) => id);

    const query = { q: word, minPrice, maxPrice, limit: expectedIds.length > 500 ? 100 : 10 };
    expect(await listAllIds(guest, '/listings', query)).toEqual(expectedIds);
  });
});

describe('a prefix that the index answers', () => {
  async function setOldestWords(words: string[]) {
    const oldest = listings.slice(-100, -100 + words.length);
    for (const [index, { id, vector }] of oldest.entries()) {
      await database.query('UPDATE listings SET search_vector = $2::tsvector || $3 WHERE id = $1', [
        id,
        vector,
        buildSearchVector(words[index]),
      ]);
    }
    return oldest.map(({ id }) => id);
  }

  test('finds each word that starts with it', async () => {
    const expectedIds = await setOldestWords(['tien', 'tieng', 'tien2']);
    expect(await listAllIds(guest, '/listings', { q: 'tien' })).toEqual(expectedIds);
  });

  test('finds more than a page of distinct words', async () => {
    const expectedIds = await setOldestWords([...Array(30).keys()].map((index) => `mã${index}`));
    expect(await listAllIds(guest, '/listings', { q: 'ma' })).toEqual(expectedIds);
  });
});
