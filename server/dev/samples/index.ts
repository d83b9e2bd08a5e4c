import type { Context } from '../../src/context.js';
import { runTransaction } from '../../src/database/transaction.js';
import { insertSampleAccounts, type AccountIds } from './accounts.js';
import { seedAvatars } from './avatars.js';
import { seedChat } from './chat.js';
import { seedDictionary } from './dictionary.js';
import { seedForum } from './forum.js';
import { seedJobs } from './jobs.js';
import { seedMarket } from './market.js';
import { seedNews } from './news.js';
import { seedOrders } from './orders.js';
import { seedPeople } from './people.js';
import { seedPlaces } from './places.js';
import { seedRates } from './rates.js';
import type { SampleContext } from './sampleContext.js';
import { seedSaved } from './saved.js';
import { seedVideos } from './videos.js';
import { seedWeather } from './weather.js';

const seeders: Record<string, (context: SampleContext) => Promise<void>> = {
  // In order, each once per database.
  avatars: seedAvatars,
  forum: seedForum,
  places: seedPlaces,
  people: seedPeople,
  jobs: seedJobs,
  orders: seedOrders,
  market: seedMarket,
  chat: seedChat,
  news: seedNews,
  videos: seedVideos,
  rates: seedRates,
  weather: seedWeather,
  saved: seedSaved,
  dictionary: seedDictionary,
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
