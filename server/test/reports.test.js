import { readdir } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { getErrorSummary } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { UPLOAD_MEDIA } from './support/mediaFiles.js';
import { runScript } from './support/processes.js';
import { buildReport, CARD_TEXT } from './support/requestBodies.js';

function postReport(client, cardOverrides) {
  return client.sendRequest(
    'post',
    '/reports',
    buildReport({ card: { ...CARD_TEXT, ...cardOverrides } }),
  );
}

async function listReports(database, args) {
  const { stdout } = await runScript(
    'src/reports/listReportsCommand.js',
    { DATABASE_URL: database.url },
    args,
  );
  return stdout;
}

describe('POST /reports', () => {
  it('does not link the report to the account', async ({
    parent,
    database,
  }) => {
    expect(await postReport(parent)).toHaveProperty('status', 204);

    expect(
      await database.findTablesContaining(parent.session.account.userId),
    ).toEqual(['accounts', 'sessions']);
  });

  it('rejects an invalid picture', async ({ guest }) => {
    expect(
      getErrorSummary(await postReport(guest, { imageBase64: 'AAAA' })),
    ).toBe('400 invalid_media');
  });
});

describe('npm run reports:list', () => {
  it('prints the reason, question and card', async ({ guest, database }) => {
    await postReport(guest);

    expect(await listReports(database)).toMatch(
      /wrong.*How do magnets work\?.*A magnet pulls on iron\./s,
    );
  });

  it('says how many reports --limit left out', async ({ guest, database }) => {
    await postReport(guest);
    await postReport(guest);

    expect(await listReports(database, ['--limit=1'])).toContain(
      '1 of 2 reports',
    );
  });

  it('escapes terminal control characters', async ({ guest, database }) => {
    await postReport(guest, { title: '\x1b[2J\x9b2J' });

    expect(await listReports(database)).toContain(String.raw`\x1B[2J\x9B2J`);
  });

  it('saves pictures to --image-directory', async ({
    guest,
    database,
    temporaryDirectory,
  }) => {
    await postReport(guest, { imageBase64: UPLOAD_MEDIA.imageBase64 });

    await listReports(database, ['--image-directory', temporaryDirectory]);

    expect(await readdir(temporaryDirectory)).toEqual([
      expect.stringMatching(/^report-\d+\.jpg$/),
    ]);
  });
});
