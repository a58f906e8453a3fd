import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { runScript } from './support/processes.js';
import { CRASH_REPORT } from './support/requestBodies.js';

function postEvents(client, batch) {
  return client.sendRequest('post', '/events', batch);
}

async function printReport(database) {
  const { stdout } = await runScript(
    'src/analytics/reportAnalyticsCommand.js',
    { DATABASE_URL: database.url },
  );
  return stdout;
}

describe('POST /events', () => {
  it('counts every event of concurrent batches', async ({
    guest,
    database,
  }) => {
    const events = ['app_opened', 'card_opened', 'card_opened'];

    await sendConcurrently(20, index =>
      postEvents(guest, { events: index % 2 ? events : events.toReversed() }),
    );

    expect(
      await database.selectRows(
        'SELECT event_name, sum(event_count)::integer FROM event_counts GROUP BY 1 ORDER BY 1',
      ),
    ).toEqual([
      { event_name: 'app_opened', sum: 20 },
      { event_name: 'card_opened', sum: 40 },
    ]);
  });

  it.for([
    ['an unknown event', { events: ['mia_opened_app'] }],
    ['an install id', { events: ['app_opened'], installId: 'install-1' }],
    [
      'an error message',
      { crashReports: [{ ...CRASH_REPORT, message: 'Mia is undefined' }] },
    ],
    [
      'free text as a stack frame',
      { crashReports: [{ ...CRASH_REPORT, stackFrames: ['Why is Mia sad?'] }] },
    ],
  ])('rejects a batch with %s', async ([, batch], { guest }) => {
    expect(getErrorSummary(await postEvents(guest, batch))).toBe(
      '400 invalid_request',
    );
  });
});

describe('npm run analytics:report', () => {
  it('prints daily counts', async ({ guest, database }) => {
    await postEvents(guest, { events: ['app_opened', 'app_opened'] });

    expect(await printReport(database)).toMatch(
      /^\d{4}-\d\d-\d\d +app_opened +2$/m,
    );
  });

  it('groups identical crashes', async ({ guest, database }) => {
    await postEvents(guest, { crashReports: [CRASH_REPORT, CRASH_REPORT] });

    expect(await printReport(database)).toMatch(
      /2 x TypeError on android 1\.0\.0.*\n +at renderCard:1:2048/,
    );
  });
});
