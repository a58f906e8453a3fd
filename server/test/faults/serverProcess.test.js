import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { sendConcurrently } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import {
  pauseAtInsert,
  waitForAiRequests,
  waitForIdleJobQueue,
  waitUntil,
} from '../support/polling.js';

const questionId = randomUUID();

describe('SIGKILL', () => {
  it('during generation uses no quota, and the retry makes one card', async ({
    spawnApi,
    guest,
    fakeAiService,
    database,
  }) => {
    const server = await spawnApi();
    fakeAiService.setStageBehavior('card_text', {
      outcome: 'hang',
      requestCount: 1,
    });
    server.startQuestion({ questionId });
    await waitForAiRequests(fakeAiService, 'card_text');

    await server.stop('SIGKILL');

    expect(await guest.postQuestion({ questionId })).toHaveProperty(
      'body.remaining',
      2,
    );
    expect(await database.countRows('cards')).toBe(1);
  });

  it('inside the saving transaction leaves no card and uses no quota', async ({
    spawnApi,
    guest,
    database,
  }) => {
    const server = await spawnApi();

    await pauseAtInsert(database, 'media', {
      startRequest: () => server.startQuestion(),
      whilePaused: () => server.stop('SIGKILL'),
    });

    expect(await guest.getQuota()).toEqual({ limit: 3, remaining: 3 });
    expect(await database.countRows('cards')).toBe(0);
  });

  it('during a media job lets another process deliver the picture', async ({
    spawnApi,
    startApi,
    fakeAiService,
    database,
  }) => {
    const server = await spawnApi();
    fakeAiService.setStageBehavior('image', {
      outcome: 'hang',
      requestCount: 1,
    });
    const card = await server.createCard();
    await waitForAiRequests(fakeAiService, 'image');

    await server.stop('SIGKILL');
    await database.query(
      'UPDATE pgboss.job SET started_on = started_on - expire_in',
    );

    const guest = await startApi();
    expect(await guest.waitForMedia(card.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });
});

describe('SIGTERM during 30 questions', () => {
  async function terminateUnderLoad(server, fakeAiService) {
    const resumeStage = fakeAiService.pauseStage('card_text');
    const responses = sendConcurrently(30, index =>
      server.postQuestion({ installId: `install-${index}` }),
    );
    await waitForAiRequests(fakeAiService, 'card_text', 30);
    const exit = server.stop('SIGTERM');
    await server.waitForLogEntry('Server stopping');
    resumeStage();
    return { exitCode: await exit, responses: await responses };
  }

  it('answers them all and then exits with 0', async ({
    spawnApi,
    fakeAiService,
  }) => {
    const { exitCode, responses } = await terminateUnderLoad(
      await spawnApi(),
      fakeAiService,
    );

    expect(responses.map(({ body }) => body.status)).toEqual(
      Array(30).fill('ok'),
    );
    expect(exitCode).toBe(0);
  });

  it('leaves their media jobs to the next process', async ({
    spawnApi,
    startApi,
    fakeAiService,
    database,
  }) => {
    await terminateUnderLoad(await spawnApi(), fakeAiService);

    await startApi();

    await waitForIdleJobQueue(database);
    expect(
      await database.selectRows('SELECT FROM media WHERE bytes IS NOT NULL'),
    ).toHaveLength(60);
  });
});

describe('SIGTERM during the last attempt of a media job', () => {
  it('leaves the picture to the next process', async ({
    spawnApi,
    startApi,
    fakeAiService,
    database,
  }) => {
    const server = await spawnApi();
    const resumeStage = fakeAiService.pauseStage('image');
    const card = await server.createCard();
    await waitForAiRequests(fakeAiService, 'image');
    await database.query('UPDATE pgboss.job SET retry_count = retry_limit');

    await server.stop('SIGTERM');

    resumeStage();
    const guest = await startApi();
    expect(await guest.waitForMedia(card.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });
});

describe('a response lost after the commit', () => {
  it('is returned by the retry, counted once', async ({
    spawnApi,
    database,
  }) => {
    const server = await spawnApi();
    await pauseAtInsert(database, 'media', {
      startRequest: () => server.startQuestion({ questionId }),
      whilePaused: ({ result: disconnect }) => disconnect(),
    });
    await waitUntil(() => database.countRows('cards'));

    const { body } = await server.postQuestion({ questionId });

    expect(body.remaining).toBe(2);
    expect(await database.selectRows('SELECT id FROM cards')).toEqual([
      { id: body.card.id },
    ]);
  });
});

describe('a deletion during a media job', () => {
  it.for([
    ['card', (parent, card) => parent.deleteCard(card.id)],
    ['account', parent => parent.deleteAccount()],
  ])(
    'of the %s leaves no media and no job',
    async ([, sendDeletion], { spawnApi, fakeAiService, database }) => {
      const server = await spawnApi();
      const parent = await server.createAccountClient();
      const resumeStage = fakeAiService.pauseStage('image');
      const card = await parent.createCard();
      await waitForAiRequests(fakeAiService, 'image');

      await sendDeletion(parent, card);

      resumeStage();
      await waitForIdleJobQueue(database);
      expect(await database.countRows('media')).toBe(0);
      expect(await database.findTablesContaining('mediaId')).toEqual([]);
    },
  );
});
