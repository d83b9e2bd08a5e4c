import { emailSchema } from '../features/users/email.js';
import { updateRole } from '../features/users/queries.js';
import { roleSchema } from '../features/users/schemas.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const role = roleSchema.parse(process.argv[2]);
  const email = emailSchema.safeParse(process.argv[3]).data;
  if (!email) throw new Error('Usage: npm run moderator:grant|moderator:revoke -- <email>');
  if (!(await updateRole(database, email, role))) {
    throw new Error(`No account has the email ${email}. Sign in with it once, then try again.`);
  }
  console.log(`${email} is now a ${role}`);
});
