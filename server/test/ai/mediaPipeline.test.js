import { describe, expect, it } from 'vitest';
import {
  generateApprovedImage,
  generateCardSpeech,
} from '../../src/ai/mediaPipeline.js';
import { FAILURE_OUTCOMES, setUpFakeAi } from './fakeAiSetup.js';

const { fakeAiService, aiClient, simulateTimeout } = await setUpFakeAi();

function generateImage(overrides) {
  return generateApprovedImage(aiClient, {
    imagePrompt: 'An owl',
    age: 5,
    ...overrides,
  });
}

function generateSpeech(overrides) {
  return generateCardSpeech(aiClient, {
    title: 'Owls',
    body: 'They hoot.',
    ...overrides,
  });
}

describe.each([
  ['image', generateImage],
  ['image_moderation', generateImage],
  ['speech', generateSpeech],
])('%s', (stage, generateMedia) => {
  it.each(['reject', 'refuse'])('returns null on outcome %s', async outcome => {
    fakeAiService.setStageBehavior(stage, { outcome });

    expect(await generateMedia()).toBeNull();
  });

  it.each(FAILURE_OUTCOMES)('throws on outcome %s', async outcome => {
    fakeAiService.setStageBehavior(stage, { outcome });

    await expect(generateMedia()).rejects.toThrow();
  });

  it('throws the reason of a timeout', async () => {
    const signal = simulateTimeout(stage);

    await expect(generateMedia({ signal })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});

it('moderates exactly the picture that it releases, as a data URL', async () => {
  const { bytes, contentType } = await generateImage();

  const { messages } = fakeAiService.requests.at(-1).body;
  expect(messages[1].content).toContainEqual({
    type: 'image_url',
    image_url: {
      url: `data:${contentType};base64,${bytes.toString('base64')}`,
    },
  });
});

it('returns speech with its content type', async () => {
  expect(await generateSpeech()).toMatchObject({ contentType: 'audio/mpeg' });
});

it.each([
  ['Owls', 'Owls. They hoot.'],
  ['What do owls do?', 'What do owls do? They hoot.'],
])(
  'speaks the title "%s" as its own sentence',
  async (title, expectedInput) => {
    await generateSpeech({ title });

    expect(fakeAiService.requests[0].body.input).toBe(expectedInput);
  },
);
