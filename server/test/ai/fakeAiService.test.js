import { parseBuffer } from 'music-metadata';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { findSpeechLanguage } from '../../dev/ai/cannedOutputs.js';
import { getCannedCard } from '../../dev/ai/content/cannedCards.js';
import { renderScene } from '../../dev/ai/content/scenes.js';
import { createAiClient } from '../../src/ai/aiClient.js';
import { setUpFakeAi } from './fakeAiSetup.js';
import { SKY_QUESTION } from './fixtures.js';

const { fakeAiService, aiClient } = await setUpFakeAi({ media: 'realistic' });

function generateCardText(overrides) {
  return aiClient.generateCardText({ ...SKY_QUESTION, ...overrides });
}

describe('cards', () => {
  it.each([
    ['Why is the sky blue?', 'en', 'blue-sky'],
    ['WHY IS THE SKY BLUE', 'en', 'blue-sky'],
    ['por que el cielo es azul', 'de', 'blue-sky'],
    ['How do zips work?', 'es', 'sample'],
  ])(
    'answers "%s" in %s with the card %s',
    async (question, language, cardId) => {
      const { title } = await generateCardText({ question, language });

      expect(title).toBe(getCannedCard(cardId, language).title);
    },
  );

  it.each([
    [6, 7],
    [9, 10],
  ])('extends the body for age %i at age %i', async (youngerAge, olderAge) => {
    const shorterCard = await generateCardText({ age: youngerAge });
    const longerCard = await generateCardText({ age: olderAge });

    expect(longerCard.body.indexOf(`${shorterCard.body} `)).toBe(0);
  });
});

describe('realistic media', () => {
  it("returns the scene of the prompt's card", async () => {
    const imageBytes = await aiClient.generateImage(await generateCardText());

    expect(imageBytes.equals(await renderScene('blue-sky'))).toBe(true);
  });

  it.each(['en', 'de', 'es'])(
    'selects the voice for a card in %s',
    async language => {
      const { body } = await generateCardText({ language });

      expect(findSpeechLanguage(body)).toBe(language);
    },
  );

  it.each([
    ['mp3', 'MPEG'],
    ['wav', 'WAVE'],
  ])('synthesizes speech as %s', async (format, container) => {
    const speech = { ...fakeAiService.aiConfig.speech, format };

    const bytes = await createAiClient({ speech }).generateSpeech({
      text: 'The sky is blue all day.',
    });

    const metadata = await parseBuffer(bytes, undefined, { duration: true });
    expect(metadata.format).toMatchObject({
      container,
      duration: expect.closeTo(2, 0),
    });
  });
});

describe('control routes', () => {
  const controlApi = request(new URL('/control', fakeAiService.baseUrl).href);

  it('sets the question verdict', async () => {
    await controlApi
      .put('/question-verdict')
      .send({ verdict: 'needs_support' });

    expect(await aiClient.moderateQuestion(SKY_QUESTION)).toBe('needs_support');
  });

  it('applies a stage behavior to requestCount requests', async () => {
    await controlApi
      .put('/stages/question_moderation')
      .send({ outcome: 'reject', requestCount: 1 });

    expect(await aiClient.moderateQuestion(SKY_QUESTION)).toBe('unsafe');
    expect(await aiClient.moderateQuestion(SKY_QUESTION)).toBe('allow');
  });

  it('restores the defaults', async () => {
    fakeAiService.setQuestionVerdict('unclear');
    fakeAiService.setStageBehavior('question_moderation', { outcome: 'fail' });

    await controlApi.delete('/');

    expect(await aiClient.moderateQuestion(SKY_QUESTION)).toBe('allow');
  });

  it.each([
    ['/stages/picture', {}],
    ['/stages/image', { outcome: 'unknown' }],
    ['/stages/image', { delay: 5 }],
    ['/question-verdict', { verdict: 'unknown' }],
  ])('rejects PUT %s with %j', async (path, body) => {
    const response = await controlApi.put(path).send(body);

    expect(response.status).toBe(400);
  });
});
