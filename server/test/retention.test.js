import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { waitForIdleJobQueue } from './support/polling.js';
import {
  buildReport,
  CATALOG_QUESTION,
  CRASH_REPORT,
} from './support/requestBodies.js';

async function runScheduledJobs(database) {
  await waitForIdleJobQueue(database);
  await database.query(
    'INSERT INTO pgboss.job (name) SELECT name FROM pgboss.schedule',
  );
  await waitForIdleJobQueue(database);
}

function ageRows(database, qualifiedColumn, interval) {
  const [tableName, columnName] = qualifiedColumn.split('.');
  return database.query(
    `UPDATE ${tableName} SET ${columnName} = ${columnName} - $1::interval`,
    [interval],
  );
}

describe('the retention job', () => {
  it.for([
    ['47 hours', ['cards', 'media']],
    ['48 hours', []],
  ])(
    'leaves a guest card of %s in %j',
    async ([age, tableNames], { guest, database }) => {
      const card = await guest.createCard();
      await ageRows(database, 'cards.created_at', age);

      await runScheduledJobs(database);

      expect(await database.findTablesContaining(card.id)).toEqual(tableNames);
    },
  );

  it('keeps a guest card that an account uploaded', async ({
    guest,
    parent,
    database,
  }) => {
    const { id } = await guest.createCard();
    await parent.uploadCard({ id });
    await ageRows(database, 'cards.created_at', '1 year');

    await runScheduledJobs(database);

    expect(await database.findTablesContaining(id)).toEqual(['cards', 'media']);
  });

  it.for([
    ['89 days', 1],
    ['91 days', 0],
  ])(
    'given a report of %s, keeps %i',
    async ([age, rowCount], { guest, database }) => {
      await guest.sendRequest('post', '/reports', buildReport());
      await ageRows(database, 'reports.created_at', age);

      await runScheduledJobs(database);

      expect(await database.countRows('reports')).toBe(rowCount);
    },
  );

  it.for([
    ['28 days', 1],
    ['30 days', 0],
  ])(
    'given a crash report of %s, keeps %i',
    async ([age, rowCount], { guest, database }) => {
      await guest.sendRequest('post', '/events', {
        crashReports: [CRASH_REPORT],
      });
      await ageRows(database, 'crash_reports.received_on', age);

      await runScheduledJobs(database);

      expect(await database.countRows('crash_reports')).toBe(rowCount);
    },
  );

  it('keeps a current session and the quota of the earliest localDate', async ({
    parent,
    database,
  }) => {
    await parent.createCard({ localDate: '2000-01-01' });

    await runScheduledJobs(database);

    expect(await database.listNonEmptyTables()).toEqual(
      expect.arrayContaining(['quota_slots', 'rate_limits', 'sessions']),
    );
  });

  it('erases expired sessions, reset codes, quota slots and counters', async ({
    parent,
    database,
  }) => {
    await parent.createCard();
    await parent.requestPasswordReset();
    await waitForIdleJobQueue(database);
    await ageRows(database, 'sessions.expires_at', '366 days');
    await ageRows(database, 'password_resets.expires_at', '30 minutes');
    await ageRows(database, 'quota_slots.local_date', '3 days');
    await database.query('UPDATE rate_limits SET expire = 1');

    await runScheduledJobs(database);

    expect(await database.listNonEmptyTables()).toEqual([
      'accounts',
      'cards',
      'media',
    ]);
  });

  it.for([
    [['cards'], 2],
    [['catalog_cards'], 2],
    [['cards', 'catalog_cards'], 0],
  ])(
    'after %j are emptied, keeps %i catalog files',
    async ([tableNames, rowCount], { guest, database }) => {
      await guest.createCard({ question: CATALOG_QUESTION });
      await database.query(
        tableNames.map(name => `DELETE FROM ${name};`).join(''),
      );

      await runScheduledJobs(database);

      expect(await database.countRows('media')).toBe(rowCount);
    },
  );
});
