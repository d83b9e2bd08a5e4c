import { loadDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const names = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
