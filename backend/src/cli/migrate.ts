import { parseDatabaseUrl } from '../config/config';
import { migrateDatabase } from '../database/migrations';
import { runCommand } from './runCommand';

await runCommand(async (environment) => {
  const names = await migrateDatabase(parseDatabaseUrl(environment));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
});
