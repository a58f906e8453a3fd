import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a new connection and returns its rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = new Client(databaseUrl);
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    const { rows } = await client.query(sql, values);
    return rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `wonderpip_app_test_${randomUUID().replaceAll('-', '')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      queryDatabase(
        maintenanceUrl,
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
  };
}
