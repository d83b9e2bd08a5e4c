import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { insertThread } from '../../src/features/forum/threadQueries.js';
import { notifyUser } from '../../src/features/notifications/notifyUser.js';
import { SAMPLE_THREADS, type SampleThread } from './forumThreads.js';
import { attachSvgImages, type SampleContext } from './sampleContext.js';

const REPLY_INTERVAL_MS = 40 * MINUTE_MS;

async function seedThread(context: SampleContext, sample: SampleThread): Promise<void> {
  const { database, clock, accountIds } = context;
  const id = randomUUID();
  const authorId = accountIds[sample.author];
  const createdAt = addMilliseconds(clock.now(), -sample.ageHours * HOUR_MS);

  await insertThread(database, { ...sample, id, authorId, imageUrls: [] });
  await database.query('UPDATE threads SET created_at = $2, last_activity_at = $2 WHERE id = $1', [
    id,
    createdAt,
  ]);
  await attachSvgImages(context, { targetId: id, ownerId: authorId, svgs: sample.svgs ?? [] });

  for (const [index, [replier, body]] of sample.replies.entries()) {
    const replyId = randomUUID();
    const actorId = accountIds[replier];
    await database.query(
      'INSERT INTO replies (id, thread_id, author_id, body, created_at) VALUES ($1, $2, $3, $4, $5)',
      [replyId, id, actorId, body, addMilliseconds(createdAt, (index + 1) * REPLY_INTERVAL_MS)],
    );
    await notifyUser(database, {
      userId: authorId,
      event: 'reply',
      actorId,
      targetType: 'reply',
      targetId: replyId,
    });
  }

  for (const reporter of sample.scamReporters ?? []) {
    await database.query(
      `INSERT INTO reports (target_type, target_id, reporter_id, reason, note)
       VALUES ('thread', $1, $2, 'scam', '')`,
      [id, accountIds[reporter]],
    );
  }
}

export async function seedForum(context: SampleContext): Promise<void> {
  for (const sample of SAMPLE_THREADS) await seedThread(context, sample);
  await context.database.query(
    `UPDATE notifications n
     SET created_at = r.created_at, is_read = r.created_at < now() - interval '1 day'
     FROM replies r WHERE r.id = n.target_id`,
  );
}
