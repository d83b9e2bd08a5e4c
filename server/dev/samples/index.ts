import type { Context } from '../../src/context.js';
import { runTransaction } from '../../src/database/transaction.js';
import { insertSampleAccounts, type AccountIds } from './accounts.js';
import { seedAvatars } from './avatars.js';
import { seedForum } from './forum.js';
import type { SampleContext } from './sampleContext.js';

const seeders: Record<string, (context: SampleContext) => Promise<void>> = {
  // In order, each once per database.
  avatars: seedAvatars,
  forum: seedForum,
};

export async function seedSamples(context: Context): Promise<AccountIds> {
  await context.database.query('CREATE TABLE IF NOT EXISTS seeded_samples (name text PRIMARY KEY)');
  const accountIds = await insertSampleAccounts(context.database);

  for (const [name, seed] of Object.entries(seeders)) {
    await runTransaction(context.database, async (transaction) => {
      const { rowCount } = await transaction.query(
        'INSERT INTO seeded_samples VALUES ($1) ON CONFLICT DO NOTHING',
        [name],
      );
      if (rowCount === 1) await seed({ ...context, database: transaction, accountIds });
    });
  }
  return accountIds;
}
