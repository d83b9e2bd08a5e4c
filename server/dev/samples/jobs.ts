import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/clock.js';
import { insertJob } from '../../src/features/jobs/queries.js';
import { SAMPLE_JOBS } from './jobOffers.js';
import { getRelativeDate, type SampleContext } from './sampleContext.js';

export async function seedJobs(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  for (const { author, ageHours, daysLeft, ...job } of SAMPLE_JOBS) {
    const id = randomUUID();
    const expiresAt = getRelativeDate(clock.now(), daysLeft);
    await insertJob(database, { ...job, id, postedBy: accountIds[author], expiresAt });
    await database.query('UPDATE jobs SET created_at = $2 WHERE id = $1', [
      id,
      addMilliseconds(clock.now(), -ageHours * HOUR_MS),
    ]);
  }
}
