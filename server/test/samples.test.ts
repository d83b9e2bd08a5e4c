import { expect, test } from 'vitest';
import { SAMPLE_THREADS } from '../dev/samples/forumThreads.js';
import { seedSamples } from '../dev/samples/index.js';
import { listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, context } = await startTestServer();

test('seeding twice stores the samples once', async () => {
  const accountIds = await seedSamples(context);

  expect(await seedSamples(context)).toEqual(accountIds);
  expect(await listAllIds(guest, '/threads')).toHaveLength(SAMPLE_THREADS.length);
});
