import fc from 'fast-check';
import { test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import {
  assertListMatchesModel,
  commonQueryFields,
  createOptionalArbitrary,
  generatePosts,
  isUnsetOrEqual,
} from './model.js';

const { guest, database, createMember } = await startTestServer();
const [seller, blockedSeller, buyer] = [
  await createMember(),
  await createMember(),
  await createMember(),
];
await database.query('INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)', [
  buyer.id,
  blockedSeller.id,
]);
const shopResponse = await seller.api
  .post('/shops')
  .send({ name: 'Tạp hoá', cityId: 'jp-tokyo' })
  .expect(201);
const shopId = shopResponse.body.id;

/** Round amounts, and amounts on both sides of a bucket's boundary. */
const YEN_AMOUNTS = [0, 1, 255, 256, 1000, 1023, 1024, 3000, 5000, 50_000, 1_048_576, 9_000_000];
const DONG_AMOUNTS = [
  0, 100, 43_519, 43_520, 150_000, 174_080, 200_000, 5_000_000, 999_999_999_999,
];
const yen = fc.oneof(fc.constantFrom(...YEN_AMOUNTS), fc.nat(20_000));
const dong = fc.oneof(fc.constantFrom(...DONG_AMOUNTS), fc.nat(3_000_000));

const posts = generatePosts({
  owner: fc.constantFrom({ id: seller.id }, { id: seller.id, shopId }, { id: blockedSeller.id }),
  cityId: fc.constantFrom('jp-tokyo', 'jp-tokyo', 'jp-tokyo', 'jp-osaka'),
  status: fc.constantFrom('active', 'active', 'active', 'sold', 'closed'),
  hidden: fc.nat(19).map((draw) => draw === 0),
  prices: fc.oneof(
    fc.record({ JPY: yen }),
    fc.record({ VND: dong }),
    fc.record({ JPY: yen, VND: dong }),
  ),
});
await database.query(
  `INSERT INTO listings (id, author_id, shop_id, title, description, city_id, price_jpy, price_vnd,
     status, hidden, search_vector, created_at)
   SELECT id, (owner->>'id')::uuid, (owner->>'shopId')::uuid, 'Xe đạp', '', "cityId",
     (prices->>'JPY')::integer, (prices->>'VND')::bigint, status, hidden, vector, time
   FROM jsonb_to_recordset($1) AS post (id uuid, owner jsonb, "cityId" text, prices jsonb, status text,
     hidden boolean, vector tsvector, time timestamptz)`,
  [JSON.stringify(posts)],
);
await database.query('ANALYZE listings');

function isInPriceRange({ prices }, { currency, minPrice = 0, maxPrice }, dongPerYen?: number) {
  if (minPrice === 0 && maxPrice === undefined) return true;
  const isInRange = (price) => price >= minPrice && price <= (maxPrice ?? 999_999_999_999);
  if (currency in prices) return isInRange(prices[currency]);
  if (dongPerYen === undefined) return (prices.JPY ?? prices.VND) === 0 && isInRange(0);
  return isInRange(currency === 'JPY' ? prices.VND / dongPerYen : prices.JPY * dongPerYen);
}

function isListed(post, query, dongPerYen?: number) {
  return (
    !post.hidden &&
    post.status !== 'closed' &&
    isUnsetOrEqual(query.kind, post.owner.shopId ? 'item' : 'classified') &&
    isUnsetOrEqual(query.status, post.status) &&
    isUnsetOrEqual(query.cityId, post.cityId) &&
    isUnsetOrEqual(query.shopId, post.owner.shopId) &&
    isInPriceRange(post, query, dongPerYen)
  );
}

function createQueryFields(currency: string) {
  const amount = fc.option(fc.constantFrom(...(currency === 'JPY' ? YEN_AMOUNTS : DONG_AMOUNTS)), {
    nil: undefined,
    freq: 2,
  });
  return {
    ...commonQueryFields,
    kind: createOptionalArbitrary('classified', 'item'),
    status: createOptionalArbitrary('active', 'sold'),
    cityId: createOptionalArbitrary(undefined, 'jp-tokyo', 'jp-osaka'),
    shopId: createOptionalArbitrary(undefined, undefined, shopId),
    currency: fc.constant(currency),
    minPrice: amount,
    maxPrice: amount,
  };
}

async function setYenRate(dongPerYen?: number) {
  await database.query('DELETE FROM rate_quotes');
  if (dongPerYen === undefined) return;
  await database.query(
    "INSERT INTO rate_quotes (code, at, buy_vnd, sell_vnd) VALUES ('JPY', now(), $1, $1)",
    [dongPerYen],
  );
}

test.each([
  { currency: 'JPY', dongPerYen: undefined },
  { currency: 'JPY', dongPerYen: 100 },
  { currency: 'VND', dongPerYen: 100 },
  { currency: 'JPY', dongPerYen: 400 },
  { currency: 'VND', dongPerYen: 400 },
])(
  'any filters in $currency at the rate $dongPerYen give their listings',
  async ({ currency, dongPerYen }) => {
    await setYenRate(dongPerYen);
    await assertListMatchesModel({
      api: guest,
      path: '/listings',
      posts,
      queryFields: createQueryFields(currency),
      isMatch: (post, query) => isListed(post, query, dongPerYen),
    });
  },
);

test("any filters leave out a blocked seller's listings", async () => {
  await setYenRate();
  await assertListMatchesModel({
    api: buyer.api,
    path: '/listings',
    posts,
    queryFields: createQueryFields('VND'),
    isMatch: (post, query) => isListed(post, query) && post.owner.id !== blockedSeller.id,
  });
});
