import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { migrateJobQueue } from '../jobs/jobQueue.js';
import { connectClient } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Returns the names of the migrations that it applied. Concurrent calls run in turn. */
export async function migrateDatabase(url) {
  const client = await connectClient(url);
  try {
    // The lock also covers pg-boss, whose concurrent createQueue calls can deadlock.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await migrateJobQueue(client);
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}
