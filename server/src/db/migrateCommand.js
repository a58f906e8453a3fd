import { loadDatabaseConfig } from '../config/index.js';
import { runCommand } from '../runCommand.js';
import { migrateDatabase } from './migrations.js';

await runCommand(async () => {
  const { url } = loadDatabaseConfig(process.env);
  for (const migrationName of await migrateDatabase(url)) {
    console.log(`Applied ${migrationName}`);
  }
  console.log('The database is up to date.');
});
