import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { waitForIdleJobQueue } from './support/polling.js';
import {
  buildReport,
  CREDENTIALS,
  INSTALL_ID,
  JSON_HEADERS,
} from './support/requestBodies.js';

const CHILD_EMAIL = 'mia@example.org';
const question = `How do zippers work? Write to ${CHILD_EMAIL}`;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

function findOccurrences(text, values) {
  return values.filter(value => text.includes(value));
}

describe('the database', () => {
  it.for([
    ['/ask', client => client.postQuestion({ question }), 'cards'],
    [
      '/cards',
      client => client.uploadCard({ question: { text: question } }),
      'cards',
    ],
    [
      '/reports',
      client =>
        client.sendRequest('post', '/reports', buildReport({ question })),
      'reports',
    ],
  ])(
    'holds only the redacted question of POST %s',
    async ([, sendQuestion, tableName], { parent, database }) => {
      await sendQuestion(parent);

      expect(
        await database.findTablesContaining('How do zippers work?'),
      ).toEqual([tableName]);
      expect(await database.findTablesContaining(CHILD_EMAIL)).toEqual([]);
    },
  );

  it("does not hold a guest's question", async ({ guest, database }) => {
    await guest.createCard({ question });

    expect(await database.findTablesContaining('zippers')).toEqual([]);
  });

  it("holds a guest's install id only for the quota", async ({
    guest,
    database,
  }) => {
    await guest.createCard();

    expect(await database.findTablesContaining(INSTALL_ID)).toEqual([
      'quota_slots',
    ]);
  });

  it.for([CREDENTIALS.email, '127.0.0.1'])(
    'does not hold %s as a rate limit key',
    async (key, { guest, database }) => {
      await guest.signIn();

      expect(await database.countRows('rate_limits')).toBe(2);
      expect(await database.findTablesContaining(key)).toEqual([]);
    },
  );
});

describe('AI requests', () => {
  it('hold no id, email address, token or IP address', async ({
    parent,
    fakeAiService,
    database,
  }) => {
    await parent.postQuestion(
      { question, questionId: randomUUID() },
      { 'X-Forwarded-For': '203.0.113.1' },
    );
    await waitForIdleJobQueue(database);

    const requestsText = JSON.stringify(fakeAiService.requests);
    const privateValues = [
      CHILD_EMAIL,
      CREDENTIALS.email,
      INSTALL_ID,
      parent.session.token,
      '203.0.113.1',
    ];
    expect(fakeAiService.requests).toHaveLength(6);
    expect(findOccurrences(requestsText, privateValues)).toEqual([]);
    expect(requestsText).not.toMatch(UUID);
  });
});

describe('the log', () => {
  it('has one structured line for a request', async ({ guest, logLines }) => {
    await guest.sendRequest('get', `/media/${randomUUID()}`);

    await expect
      .poll(() => logLines.map(line => JSON.parse(line)))
      .toContainEqual({
        level: 'http',
        message: 'Request ended',
        method: 'GET',
        route: '/media/:id',
        status: 404,
        errorCode: 'not_found',
        durationMs: expect.any(Number),
        timestamp: expect.any(String),
      });
  });

  it('holds no personal data, also after failures', async ({
    parent,
    fakeAiService,
    mailInbox,
    database,
    logLines,
  }) => {
    fakeAiService.setStageBehavior('image', { outcome: 'corrupt' });
    const card = await parent.createCard({ question });
    await parent.getMedia(card.imageUrl);
    await parent.getQuota();
    fakeAiService.setStageBehavior('card_text', { outcome: 'corrupt' });
    await parent.postQuestion({ question });
    await parent.sendRequest(
      'post',
      '/ask',
      `{"question": ${question}`,
      JSON_HEADERS,
    );
    mailInbox.setAccepting(false);
    await parent.requestPasswordReset();
    await waitForIdleJobQueue(database);

    const logText = logLines.join('');
    const privateValues = [
      'zippers',
      '@example.',
      card.title,
      CREDENTIALS.password,
      INSTALL_ID,
      parent.session.token,
      '127.0.0.1',
    ];
    expect(logText).toMatch(/generation_failed.*SMTP delivery failed/s);
    expect(findOccurrences(logText, privateValues)).toEqual([]);
    expect(logText).not.toMatch(UUID);
  });
});
