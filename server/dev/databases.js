import { connectClient } from '../src/db/database.js';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/wonderpip_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(url, databaseName) {
  return Object.assign(new URL(url), { pathname: databaseName }).href;
}

/** Runs getStatement(quoted name of url's database) in the server's maintenance database. */
export async function runMaintenanceStatement(url, getStatement) {
  const databaseName = decodeURIComponent(new URL(url).pathname.slice(1));
  const client = await connectClient(replaceDatabaseName(url, 'postgres'));
  try {
    await client.query(getStatement(client.escapeIdentifier(databaseName)));
  } finally {
    await client.end();
  }
}

export function createDatabase(url) {
  // A cluster that was initialized without a locale defaults to SQL_ASCII.
  return runMaintenanceStatement(
    url,
    name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(url) {
  try {
    const client = await connectClient(url);
    await client.end();
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    await createDatabase(url);
  }
}
