import { savableTypeSchema } from '../../src/features/content/schemas.js';
import { getContentType } from '../../src/features/content/summaries.js';
import type { SampleContext } from './sampleContext.js';

/** Saves the newest visible item of each type for the first sample member. */
export async function seedSaved(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  for (const type of savableTypeSchema.options) {
    const contentType = getContentType(context, type);
    await database.query(
      `INSERT INTO saved_items (user_id, saved_at, target_type, target_id)
       SELECT $1::uuid, $2::timestamptz, $3, id FROM (${contentType.summarySql}) content
       WHERE "isVisible" ORDER BY "createdAt" DESC LIMIT 1`,
      [accountIds.member, clock.now(), type],
    );
  }
}
