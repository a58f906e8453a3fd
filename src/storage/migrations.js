/**
 * MIGRATIONS[0] converts version 1 to version 2, and so on. An entry has a
 * function for each kind that it changes: `settings`, `card` or `question`.
 */
const MIGRATIONS = [];

export const STORAGE_VERSION = MIGRATIONS.length + 1;

export function migrateValue(
  { kind, version, value },
  migrations = MIGRATIONS,
) {
  return migrations
    .slice(version - 1)
    .filter(migration => kind in migration)
    .reduce((result, migration) => migration[kind](result), value);
}
