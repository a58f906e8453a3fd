import { describe, expect } from 'vitest';
import { getErrorSummary } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';

const TEXT_STAGES = ['question_moderation', 'card_text', 'text_moderation'];

describe('a faulty text stage', () => {
  it.for([
    ...TEXT_STAGES.flatMap(stage => [
      [stage, 'fail'],
      [stage, 'corrupt'],
    ]),
    ['card_text', 'rate_limit'],
    ['card_text', 'reset'],
    ['card_text', 'truncate'],
    ['card_text', 'huge'],
    ['text_moderation', 'empty'],
  ])(
    'leaves no card and no quota slot when %s gives %s',
    async ([stage, outcome], { guest, fakeAiService, database }) => {
      fakeAiService.setStageBehavior(stage, { outcome });

      expect(getErrorSummary(await guest.postQuestion())).toBe(
        '502 generation_failed',
      );
      expect(await database.listNonEmptyTables()).toEqual(['rate_limits']);
    },
  );

  it.for(TEXT_STAGES)(
    'leaves no card and no quota slot when %s hangs',
    async (stage, { startApi, fakeAiService, database }) => {
      const guest = await startApi({ ASK_TIMEOUT_SECONDS: '1' });
      fakeAiService.setStageBehavior(stage, { outcome: 'hang' });

      expect(getErrorSummary(await guest.postQuestion())).toBe(
        '504 generation_timeout',
      );
      expect(await database.listNonEmptyTables()).toEqual(['rate_limits']);
    },
  );

  it('still yields a card when it fails only once', async ({
    guest,
    fakeAiService,
  }) => {
    fakeAiService.setStageBehavior('card_text', {
      outcome: 'reset',
      requestCount: 1,
    });

    expect(await guest.postQuestion()).toMatchObject({
      body: { status: 'ok', remaining: 2 },
    });
  });
});

describe('a faulty media stage', () => {
  async function waitForMediaStatuses(client, card) {
    const image = await client.waitForMedia(card.imageUrl);
    const audio = await client.waitForMedia(card.audioUrl);
    return { image: image.status, audio: audio.status };
  }

  it.for([
    ['image', 'fail', { image: 404, audio: 200 }],
    ['image', 'corrupt', { image: 404, audio: 200 }],
    ['image', 'huge', { image: 404, audio: 200 }],
    ['image_moderation', 'corrupt', { image: 404, audio: 200 }],
    ['image_moderation', 'refuse', { image: 404, audio: 200 }],
    ['speech', 'empty', { image: 200, audio: 404 }],
    ['speech', 'truncate', { image: 200, audio: 404 }],
  ])(
    'loses only its own file when %s always gives %s',
    async ([stage, outcome, statuses], { guest, fakeAiService }) => {
      fakeAiService.setStageBehavior(stage, { outcome });

      const card = await guest.createCard();

      expect(await waitForMediaStatuses(guest, card)).toEqual(statuses);
    },
  );

  it('is retried three times', async ({ guest, fakeAiService }) => {
    fakeAiService.setStageBehavior('image', {
      outcome: 'corrupt',
      requestCount: 3,
    });

    const card = await guest.createCard();

    expect(await guest.waitForMedia(card.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });

  it('is retried after it hangs until the job timeout', async ({
    startApi,
    fakeAiService,
  }) => {
    const guest = await startApi({ MEDIA_JOB_TIMEOUT_SECONDS: '2' });
    fakeAiService.setStageBehavior('speech', {
      outcome: 'hang',
      requestCount: 1,
    });

    const card = await guest.createCard();

    expect(await guest.waitForMedia(card.audioUrl)).toHaveProperty(
      'status',
      200,
    );
  });
});
