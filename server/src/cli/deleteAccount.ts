import { loadConfig } from '../config.js';
import { createDependencies } from '../dependencies.js';
import { features } from '../features/index.js';
import { deleteAccount } from '../features/users/deleteAccount.js';
import { emailSchema } from '../features/users/email.js';
import { findUserIdByEmail } from '../features/users/queries.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new Error('Usage: npm run account:delete -- <email>');

  const dependencies = createDependencies(loadConfig(process.env));
  const userId = await findUserIdByEmail(dependencies.database, email);
  if (!userId) throw new Error(`No account has the email ${email}`);

  await deleteAccount({ ...dependencies, features }, userId);
  await dependencies.database.end();
  console.log(`Deleted the account of ${email}`);
});
