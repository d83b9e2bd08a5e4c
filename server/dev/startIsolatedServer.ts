/**
 * A throwaway server for the app's tests and screenshots:
 *
 *     node --import tsx dev/startIsolatedServer.ts [--samples] [--dictionary]
 *
 * When ready, it prints one JSON line: `{ serverUrl, inboxUrl, databaseUrl, sessions }`. With
 * `--samples`, `sessions` holds a `{ token, user }` for `member`, `secondMember`, `moderator` and
 * `banned`. SIGTERM or SIGINT stops it and drops its database.
 */
import { parseArgs } from 'node:util';
import { runCommand } from '../src/cli/runCommand.js';
import type { Context } from '../src/context.js';
import { importDictionary } from '../src/features/dictionary/importDictionary.js';
import { getUser } from '../src/features/users/queries.js';
import { createSession } from '../src/http/sessions.js';
import { waitForShutdownSignal } from '../src/server.js';
import { createIsolatedServer } from './isolatedServer.js';
import type { AccountIds } from './samples/accounts.js';
import { seedSamples } from './samples/index.js';

async function createSampleSessions({ database, config, clock }: Context, accountIds: AccountIds) {
  const signIn = async (userId: string) => ({
    token: await createSession(database, userId, clock.now()),
    user: await getUser(database, config, userId),
  });
  return {
    member: await signIn(accountIds.member),
    secondMember: await signIn(accountIds.secondMember),
    moderator: await signIn(accountIds.moderator),
    banned: await signIn(accountIds.banned),
  };
}

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { samples: { type: 'boolean' }, dictionary: { type: 'boolean' } },
  });
  const shutdownSignal = waitForShutdownSignal();
  const { url, inbox, context, stop } = await createIsolatedServer();
  try {
    if (flags.dictionary) await importDictionary(context.database);
    const sessions = flags.samples
      ? await createSampleSessions(context, await seedSamples(context))
      : {};
    const databaseUrl = context.config.DATABASE_URL;
    console.log(JSON.stringify({ serverUrl: url, inboxUrl: inbox.url, databaseUrl, sessions }));
    await shutdownSignal;
  } finally {
    await stop();
  }
});
