import { randomUUID } from 'node:crypto';
import { insertPlace } from '../../src/features/places/placeQueries.js';
import { SAMPLE_PLACES } from './placeList.js';
import type { SampleContext } from './sampleContext.js';

export async function seedPlaces({ database, accountIds }: SampleContext): Promise<void> {
  for (const { reviews = [], ...place } of SAMPLE_PLACES) {
    const id = randomUUID();
    await insertPlace(database, { ...place, id, createdBy: accountIds.moderator });
    for (const [index, [author, stars, text]] of reviews.entries()) {
      await database.query(
        `INSERT INTO reviews (place_id, author_id, stars, text, created_at)
         VALUES ($1, $2, $3, $4, now() - make_interval(days => $5))`,
        [id, accountIds[author], stars, text, 2 + index * 9],
      );
    }
  }
}
