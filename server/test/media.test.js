import { describe, expect } from 'vitest';
import { getErrorSummary } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { getAiRequests, waitForAiRequests } from './support/polling.js';

describe('GET /media/:id', () => {
  it.for([
    ['imageUrl', 'image/jpeg'],
    ['audioUrl', 'audio/mpeg'],
  ])('serves %s as %s', async ([property, type], { guest }) => {
    const card = await guest.createCard();

    expect(await guest.waitForMedia(card[property])).toMatchObject({
      status: 200,
      type,
    });
  });

  it('answers 202 with Retry-After while the picture is pending', async ({
    guest,
    fakeAiService,
  }) => {
    fakeAiService.setStageBehavior('image_moderation', { outcome: 'hang' });
    const card = await guest.createCard();
    await waitForAiRequests(fakeAiService, 'image_moderation');

    expect(await guest.getMedia(card.imageUrl)).toMatchObject({
      status: 202,
      headers: { 'retry-after': '1' },
    });
  });

  it('answers 404 for a flagged picture, without a second attempt', async ({
    guest,
    fakeAiService,
  }) => {
    fakeAiService.setStageBehavior('image_moderation', { outcome: 'reject' });
    const card = await guest.createCard();

    expect(getErrorSummary(await guest.waitForMedia(card.imageUrl))).toBe(
      '404 not_found',
    );
    expect(getAiRequests(fakeAiService, 'image')).toHaveLength(1);
  });

  it("forbids caching of an account's media", async ({ parent }) => {
    const card = await parent.createCard();

    expect(await parent.waitForMedia(card.imageUrl)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it("hides an account's media from a guest", async ({ parent, guest }) => {
    const card = await parent.createCard();
    await parent.waitForMedia(card.imageUrl);

    expect(getErrorSummary(await guest.getMedia(card.imageUrl))).toBe(
      '404 not_found',
    );
  });
});

describe('media jobs while one picture hangs', () => {
  it.beforeEach(({ fakeAiService }) => {
    fakeAiService.setStageBehavior('image', {
      outcome: 'hang',
      requestCount: 1,
    });
  });

  it('deliver the audio of the same card', async ({ guest }) => {
    const card = await guest.createCard();

    expect(await guest.waitForMedia(card.audioUrl)).toHaveProperty(
      'status',
      200,
    );
  });

  it('deliver the picture of a later card', async ({
    guest,
    fakeAiService,
  }) => {
    await guest.createCard();
    await waitForAiRequests(fakeAiService, 'image');

    const card = await guest.createCard();

    expect(await guest.waitForMedia(card.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });

  it('stay within MEDIA_JOB_CONCURRENCY', async ({
    startApi,
    fakeAiService,
    database,
  }) => {
    const guest = await startApi({ MEDIA_JOB_CONCURRENCY: '1' });
    await guest.createCard();
    await waitForAiRequests(fakeAiService, 'image');
    const card = await guest.createCard();
    await guest.waitForMedia(card.audioUrl);

    const jobs = await database.selectRows(
      "SELECT state FROM pgboss.job WHERE name = 'generate-image' ORDER BY created_on",
    );
    expect(jobs).toEqual([{ state: 'active' }, { state: 'created' }]);
  });

  it('hold only an id in their payload', async ({ guest, database }) => {
    const card = await guest.createCard();

    const jobs = await database.selectRows(
      "SELECT data FROM pgboss.job WHERE name = 'generate-image'",
    );
    expect(jobs).toEqual([{ data: { mediaId: card.imageUrl.slice(-36) } }]);
  });
});
