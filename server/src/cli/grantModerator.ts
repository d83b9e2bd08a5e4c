import { emailSchema } from '../features/users/email.js';
import { grantModeratorRole } from '../features/users/queries.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new Error('Usage: npm run moderator:grant -- <email>');
  if (!(await grantModeratorRole(database, email))) {
    throw new Error(`No account has the email ${email}. Sign in with it once, then try again.`);
  }
  console.log(`${email} is now a moderator`);
});
