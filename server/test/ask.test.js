import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { getAiRequests, waitForAiRequests } from './support/polling.js';
import { CATALOG_QUESTION } from './support/requestBodies.js';

const questionId = randomUUID();

describe('POST /ask', () => {
  it('answers with a card and the remaining count', async ({ guest }) => {
    const response = await guest.postQuestion({ question: CATALOG_QUESTION });

    expect(response.body).toMatchObject({
      status: 'ok',
      remaining: 2,
      card: { body: expect.stringContaining('sky is blue') },
    });
  });

  it('builds media URLs from PUBLIC_BASE_URL', async ({ guest }) => {
    const card = await guest.createCard();

    expect(card.imageUrl).toMatch(
      /^https:\/\/api\.wonderpip\.test\/media\/[\w-]{36}$/,
    );
  });

  it('does not send the image prompt to the client', async ({ guest }) => {
    expect(await guest.createCard()).not.toHaveProperty('imagePrompt');
  });

  it.for([
    [6, 60],
    [9, 120],
    [12, 200],
  ])(
    'gives age %i at most %i words',
    async ([age, maxWordCount], { guest }) => {
      const card = await guest.createCard({ question: CATALOG_QUESTION, age });

      expect(card.body.split(' ').length).toBeLessThanOrEqual(maxWordCount);
    },
  );

  it('normalizes spaces, line breaks and decomposed accents', async ({
    parent,
  }) => {
    await parent.createCard({ question: '  Que\u0301   es\r\nun\timán? ' });

    const { cards } = await parent.listCards();
    expect(cards[0].question.text).toBe('Qué es un imán?');
  });

  it.for(['unsafe', 'unclear', 'needs_support'])(
    'uses no quota for the verdict %s',
    async (reason, { guest, fakeAiService }) => {
      fakeAiService.setQuestionVerdict(reason);

      const response = await guest.postQuestion();

      expect(response.body).toEqual({
        status: 'rejected',
        reason,
        remaining: 3,
      });
    },
  );

  it('stores no card that text moderation flags', async ({
    guest,
    fakeAiService,
    database,
  }) => {
    fakeAiService.setStageBehavior('text_moderation', { outcome: 'reject' });

    const response = await guest.postQuestion();

    expect(response.body).toEqual({
      status: 'rejected',
      reason: 'unsafe',
      remaining: 3,
    });
    expect(await database.countRows('cards')).toBe(0);
  });

  it('holds no database connection during an AI call', async ({
    startApi,
    fakeAiService,
  }) => {
    const guest = await startApi({ DATABASE_POOL_SIZE: '1' });
    fakeAiService.setStageBehavior('card_text', { outcome: 'hang' });
    const disconnect = guest.startQuestion();
    await waitForAiRequests(fakeAiService, 'card_text');

    const response = await guest.sendRequest('get', '/health');
    disconnect();

    expect(response.body).toEqual({ status: 'ok' });
  });
});

describe('a client disconnect', () => {
  it.beforeEach(async ({ guest, fakeAiService }) => {
    fakeAiService.setStageBehavior('card_text', { outcome: 'hang' });
    const disconnect = guest.startQuestion();
    await waitForAiRequests(fakeAiService, 'card_text');
    disconnect();
  });

  // The deadline has the same effects after 40 s.
  const beforeDeadline = { timeout: 30_000 };

  it('aborts the AI call', async ({ fakeAiService }) => {
    const [request] = getAiRequests(fakeAiService, 'card_text');

    await expect.poll(() => request.isAborted, beforeDeadline).toBe(true);
  });

  it('releases the quota lease', async ({ database }) => {
    await expect
      .poll(() => database.countRows('quota_slots'), beforeDeadline)
      .toBe(0);
  });
});

describe('a repeated questionId', () => {
  it('returns the same card, counted once', async ({ guest }) => {
    const card = await guest.createCard({ questionId });

    const response = await guest.postQuestion({ questionId });

    expect(response.body).toEqual({ status: 'ok', card, remaining: 2 });
  });

  it('generates no second text', async ({ guest, fakeAiService }) => {
    await guest.createCards(2, { questionId });

    expect(getAiRequests(fakeAiService, 'card_text')).toHaveLength(1);
  });

  it('matches in upper case', async ({ guest }) => {
    const card = await guest.createCard({ questionId });

    expect(
      await guest.createCard({ questionId: questionId.toUpperCase() }),
    ).toEqual(card);
  });

  it('returns the card after the quota is used up', async ({ guest }) => {
    const card = await guest.createCard({ questionId });
    await guest.createCards(2);

    const response = await guest.postQuestion({ questionId });

    expect(response.body).toEqual({ status: 'ok', card, remaining: 0 });
  });

  it('uses none of the quota of a later date', async ({ guest }) => {
    const card = await guest.createCard({ questionId });

    const response = await guest.postQuestion({
      questionId,
      localDate: '2999-01-01',
    });

    expect(response.body).toEqual({ status: 'ok', card, remaining: 3 });
  });

  it('counts concurrent requests once', async ({
    guest,
    fakeAiService,
    database,
  }) => {
    const resumeStage = fakeAiService.pauseStage('card_text');
    const requests = sendConcurrently(3, () =>
      guest.createCard({ questionId }),
    );
    await waitForAiRequests(fakeAiService, 'card_text', 3);

    resumeStage();

    const cards = await requests;
    expect(cards).toEqual([cards[0], cards[0], cards[0]]);
    expect(await database.countRows('quota_slots')).toBe(1);
  });

  it('gives another install its own card', async ({ guest, database }) => {
    await guest.createCard({ questionId });
    await guest.createCard({ questionId, installId: 'other-install' });

    expect(await database.countRows('cards')).toBe(2);
  });

  it('does not recreate a deleted card', async ({ parent }) => {
    const card = await parent.createCard({ questionId });
    await parent.deleteCard(card.id);

    expect(getErrorSummary(await parent.postQuestion({ questionId }))).toBe(
      '410 card_deleted',
    );
  });

  it('does not recreate a guest card that was uploaded and deleted', async ({
    guest,
    parent,
  }) => {
    const { id } = await guest.createCard({ questionId });
    await parent.uploadCard({ id });
    await parent.deleteCard(id);

    expect(getErrorSummary(await guest.postQuestion({ questionId }))).toBe(
      '410 card_deleted',
    );
  });

  it('does not show a guest a card that an account now owns', async ({
    guest,
    parent,
  }) => {
    const { id } = await guest.createCard({ questionId });
    await parent.uploadCard({ id });

    expect(getErrorSummary(await guest.postQuestion({ questionId }))).toBe(
      '409 card_conflict',
    );
  });
});
