import { runCommand } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { importDictionary } from '../src/features/dictionary/importDictionary.js';
import { listenOnPort } from '../src/http/listener.js';
import { waitForShutdownSignal } from '../src/server.js';
import { createDatabaseIfMissing } from './databases.js';
import { startDevServer } from './devServer.js';
import { loadDevConfig } from './environment.js';
import { startMailInbox } from './mailInbox.js';
import { SAMPLE_ACCOUNTS } from './samples/accounts.js';
import { seedSamples } from './samples/index.js';

const DEFAULT_INBOX_PORT = 8025;

await runCommand(async () => {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const inbox = await startMailInbox({
    httpPort: Number(process.env.INBOX_PORT ?? DEFAULT_INBOX_PORT),
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const dependencies = createDependencies({
    ...config,
    SMTP_URL: inbox.smtpUrl,
    // At the level `info`, request logs would bury the sign-in codes.
    LOG_LEVEL: process.env.LOG_LEVEL ? config.LOG_LEVEL : 'warn',
  });
  await importDictionary(dependencies.database, { onProgress: console.log });

  const listener = await listenOnPort(config.PORT);
  const server = startDevServer(listener, dependencies);
  await seedSamples(server.context);

  const { member, secondMember, moderator, banned } = SAMPLE_ACCOUNTS;
  console.log(`Server:     ${config.PUBLIC_URL}`);
  console.log(`Mail inbox: ${inbox.url}`);
  console.log(
    `Accounts:   ${[member, secondMember, moderator, banned].map(({ email }) => email).join(', ')}`,
  );

  await waitForShutdownSignal();
  await server.stop();
  await inbox.stop();
});
