import { describe, expect } from 'vitest';
import {
  findCatalogQuestion,
  listCatalogEntries,
} from '../src/catalog/catalog.js';
import { redactQuestion } from '../src/ask/questionText.js';
import { sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import {
  getAiRequests,
  waitForAiRequests,
  waitForIdleJobQueue,
} from './support/polling.js';
import { runScript } from './support/processes.js';
import { CATALOG_QUESTION as question } from './support/requestBodies.js';

describe('findCatalogQuestion', () => {
  it.each([
    ['WHY is the sky blue', 'blue-sky'],
    ['why is the sky blue ?!?', 'blue-sky'],
    ['por que el cielo es azul', 'blue-sky'],
    ['Why is the sky not blue?', undefined],
    ['Why is the sky blue? 😢', undefined],
  ])('maps %j to %s', (text, catalogId) => {
    expect(findCatalogQuestion(text)?.id).toBe(catalogId);
  });

  it('finds every catalog question after redaction', () => {
    const unmatchedEntries = listCatalogEntries().filter(
      ({ catalogId, prompt }) =>
        findCatalogQuestion(redactQuestion(prompt.question))?.id !== catalogId,
    );

    expect(unmatchedEntries).toEqual([]);
  });
});

describe('the catalog cache', () => {
  it('serves a cached card with no AI call', async ({
    guest,
    fakeAiService,
    database,
  }) => {
    const { body, imageUrl, audioUrl } = await guest.createCard({
      question,
      age: 4,
    });
    await waitForIdleJobQueue(database);
    fakeAiService.reset();

    const card = await guest.createCard({
      question: 'why is the sky blue',
      age: 6,
    });

    await waitForIdleJobQueue(database);
    expect(card).toMatchObject({ body, imageUrl, audioUrl });
    expect(fakeAiService.requests).toEqual([]);
  });

  it('uses quota for a cached card', async ({ guest }) => {
    await guest.createCards(3, { question });

    expect(await guest.postQuestion({ question })).toHaveProperty(
      'body.status',
      'limit',
    );
  });

  it.for([{ age: 7 }, { language: 'de' }])(
    'has a separate entry for %o',
    async (overrides, { guest, database }) => {
      await guest.createCard({ question });
      await guest.createCard({ question, ...overrides });

      expect(await database.countRows('catalog_cards')).toBe(2);
    },
  );

  it("answers in the profile's language", async ({ guest }) => {
    const card = await guest.createCard({ question, language: 'de' });

    expect(card.body).toContain('Himmel');
  });

  it("generates from the catalog's wording, not the typed text", async ({
    guest,
    fakeAiService,
  }) => {
    await guest.createCard({ question: 'WHYIS THESKY BLUE!!!' });

    const [request] = getAiRequests(fakeAiService, 'card_text');
    expect(request.body.messages.at(-1).content).toContain(
      'Why is the sky blue?',
    );
  });

  it('caches no other question', async ({ guest, fakeAiService }) => {
    await guest.createCards(2);

    expect(getAiRequests(fakeAiService, 'card_text')).toHaveLength(2);
  });

  it('stores one card for concurrent first requests', async ({
    guest,
    fakeAiService,
    database,
  }) => {
    const resumeStage = fakeAiService.pauseStage('card_text');
    const requests = sendConcurrently(10, index =>
      guest.createCard({ question, installId: `install-${index}` }),
    );
    await waitForAiRequests(fakeAiService, 'card_text', 10);

    resumeStage();

    const cards = await requests;
    expect(new Set(cards.map(card => card.imageUrl)).size).toBe(1);
    expect(await database.countRows('media')).toBe(2);
  });

  it.for([
    ['text_moderation', 'reject'],
    ['image_moderation', 'reject'],
    ['speech', 'empty'],
  ])(
    'keeps no entry after %s gives %s',
    async ([stage, outcome], { guest, fakeAiService, database }) => {
      fakeAiService.setStageBehavior(stage, { outcome });

      await guest.postQuestion({ question });

      await waitForIdleJobQueue(database);
      expect(await database.countRows('catalog_cards')).toBe(0);
    },
  );

  it('serves its media publicly as immutable', async ({ parent, guest }) => {
    const card = await parent.createCard({ question });

    const response = await guest.waitForMedia(card.imageUrl);

    expect(response.headers['cache-control']).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  it("keeps other families' media when the first card is deleted", async ({
    parent,
    otherParent,
  }) => {
    const firstCard = await parent.createCard({ question });
    const otherCard = await otherParent.createCard({ question });

    await parent.deleteCard(firstCard.id);

    expect(await otherParent.waitForMedia(otherCard.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });
});

describe('npm run catalog:generate', () => {
  const ONE_ENTRY = '--id blue-sky --language en --age-band 4-6';

  function generateCatalog(environment, args) {
    return runScript(
      'src/catalog/generateCatalogCommand.js',
      environment,
      args.split(' '),
    );
  }

  it('prints progress and skips cached entries', async ({ environment }) => {
    await generateCatalog(environment, ONE_ENTRY);

    const { stdout } = await generateCatalog(
      environment,
      '--id blue-sky --language en --concurrency 1',
    );

    expect(stdout.trim().split('\n')).toEqual([
      '[1/3] blue-sky en 4-6: already cached',
      '[2/3] blue-sky en 7-9: generated',
      '[3/3] blue-sky en 10-12: generated',
    ]);
  });

  it('stores a complete card', async ({
    environment,
    guest,
    fakeAiService,
  }) => {
    await generateCatalog(environment, ONE_ENTRY);
    fakeAiService.setStageBehavior('card_text', { outcome: 'fail' });

    const card = await guest.createCard({ question });

    expect(await guest.getMedia(card.audioUrl)).toHaveProperty('status', 200);
  });

  it('regenerates an entry with new media', async ({ environment, guest }) => {
    const oldCard = await guest.createCard({ question });

    await generateCatalog(environment, `${ONE_ENTRY} --regenerate`);

    expect(await guest.createCard({ question })).not.toHaveProperty(
      'imageUrl',
      oldCard.imageUrl,
    );
  });

  it('keeps the entry and exits with 1 if regeneration fails', async ({
    environment,
    fakeAiService,
    database,
  }) => {
    await generateCatalog(environment, ONE_ENTRY);
    fakeAiService.setStageBehavior('image_moderation', { outcome: 'reject' });

    const { exitCode } = await generateCatalog(
      environment,
      `${ONE_ENTRY} --regenerate`,
    );

    expect(exitCode).toBe(1);
    expect(await database.countRows('catalog_cards')).toBe(1);
  });

  it('lists the valid values of an option', async ({ environment }) => {
    const { stderr } = await generateCatalog(environment, '--language fr');

    expect(stderr).toBe('--language must be one of: en, de, es\n');
  });
});
