import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/databases.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';

export function createTestDatabaseUrl() {
  return replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    `wonderpip_test_${randomBytes(6).toString('hex')}`,
  );
}

export function dropDatabase(url) {
  return runMaintenanceStatement(
    url,
    name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

/** Creates a migrated database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const url = createTestDatabaseUrl();
  await createDatabase(url);
  await migrateDatabase(url);
  const database = await connectDatabase({ url, poolSize: 2 });

  async function selectRows(text, values) {
    const { rows } = await database.query(text, values);
    return rows;
  }

  const tables = await selectRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations' ORDER BY 1",
  );
  const tableNames = tables.map(table => table.tablename);
  const tableNamesWithJobs = [...tableNames, 'pgboss.job'];

  async function filterTablesByText(candidateNames, text) {
    const matches = await Promise.all(
      candidateNames.map(name =>
        selectRows(
          `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0`,
          [text],
        ),
      ),
    );
    return candidateNames.filter((_name, index) => matches[index].length > 0);
  }

  return {
    ...database,
    url,
    selectRows,

    async countRows(tableName) {
      const rows = await selectRows(`SELECT FROM ${tableName}`);
      return rows.length;
    },

    listNonEmptyTables: () => filterTablesByText(tableNames, ''),

    findTablesContaining: text => filterTablesByText(tableNamesWithJobs, text),

    async deleteAllRows() {
      await database.query(
        tableNamesWithJobs.map(name => `DELETE FROM ${name};`).join(''),
      );
    },

    async drop() {
      await database.close();
      await dropDatabase(url);
    },
  };
}
