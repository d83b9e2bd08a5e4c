import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/clock.js';
import { insertListing } from '../../src/features/market/listingQueries.js';
import { insertShop } from '../../src/features/market/shopQueries.js';
import type { AccountName } from './accounts.js';
import { SAMPLE_LISTINGS, SAMPLE_SHOPS } from './marketListings.js';
import { attachSvgImages, storeSvgImage, type SampleContext } from './sampleContext.js';

export async function seedMarket(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  const shopIds = new Map<AccountName, string>();
  for (const { owner, cover, ...shop } of SAMPLE_SHOPS) {
    const id = randomUUID();
    const ownerId = accountIds[owner];
    const coverUrl = await storeSvgImage(context, ownerId, cover);
    await insertShop(database, { ...shop, id, ownerId, coverUrl });
    shopIds.set(owner, id);
  }

  for (const { seller, isItem, isSold, ageHours, drawing, ...listing } of SAMPLE_LISTINGS) {
    const id = randomUUID();
    const sellerId = accountIds[seller];
    const shopId = isItem && shopIds.get(seller);
    await insertListing(database, { ...listing, id, sellerId, shopId, photoUrls: [] });
    await database.query('UPDATE listings SET created_at = $2, status = $3 WHERE id = $1', [
      id,
      addMilliseconds(clock.now(), -ageHours * HOUR_MS),
      isSold ? 'sold' : 'active',
    ]);
    if (!drawing) continue;
    const svgs = isItem ? [drawing()] : [drawing(), drawing(true)];
    await attachSvgImages(context, { targetId: id, ownerId: sellerId, svgs });
  }
}
