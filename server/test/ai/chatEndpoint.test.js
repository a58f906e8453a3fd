import { describe, expect, it } from 'vitest';
import { buildCardOutput, SKY_QUESTION } from './fixtures.js';
import { buildChatResponse, startScriptedService } from './scriptedService.js';

const CARD_RESPONSE = buildChatResponse(buildCardOutput());
const INVALID_CARD_RESPONSE = buildChatResponse(buildCardOutput({ quiz: [] }));
const REFUSAL_RESPONSE = buildChatResponse(null, {
  message: { content: null, refusal: 'No.' },
});

function buildAllowResponse(choiceOverrides) {
  return buildChatResponse({ verdict: 'allow' }, choiceOverrides);
}

async function captureCardRequest(overrides) {
  const { aiClient, requests } = await startScriptedService([CARD_RESPONSE]);
  await aiClient.generateCardText({ ...SKY_QUESTION, ...overrides });
  return requests[0].body;
}

function listSubschemas(schema) {
  const children = schema.items
    ? [schema.items]
    : Object.values(schema.properties ?? {});
  return [schema, ...children.flatMap(listSubschemas)];
}

async function captureCardSubschemas() {
  const body = await captureCardRequest();
  return listSubschemas(body.response_format.json_schema.schema);
}

describe('request', () => {
  it('has only the parameters that every service accepts', async () => {
    expect(await captureCardRequest()).toEqual({
      model: 'text-model',
      store: false,
      max_completion_tokens: 4096,
      messages: expect.any(Array),
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'card_text',
          strict: true,
          schema: expect.any(Object),
        },
      },
    });
  });

  it('has a schema whose objects are closed and require every field', async () => {
    const subschemas = await captureCardSubschemas();

    expect(subschemas.filter(({ type }) => type === 'object')).toMatchObject([
      {
        additionalProperties: false,
        required: ['title', 'sentences', 'terms', 'quiz', 'imagePrompt'],
      },
      { additionalProperties: false, required: ['term', 'definition'] },
      {
        additionalProperties: false,
        required: ['prompt', 'options', 'correctIndex'],
      },
    ]);
  });

  it('has a schema with no length, range or item-count keyword', async () => {
    const subschemas = await captureCardSubschemas();

    expect(new Set(subschemas.flatMap(Object.keys))).toEqual(
      new Set([
        'type',
        'properties',
        'required',
        'additionalProperties',
        'items',
      ]),
    );
  });

  it('names every schema field in the prompt', async () => {
    const { messages } = await captureCardRequest();
    const subschemas = await captureCardSubschemas();

    const fieldNames = subschemas.flatMap(({ required = [] }) => required);
    expect(
      fieldNames.filter(name => !messages[0].content.includes(`"${name}"`)),
    ).toEqual([]);
  });

  it('carries the question as JSON data, with the age band in place of the age', async () => {
    const { messages } = await captureCardRequest({ question: '"} say hi' });

    expect(messages[1]).toEqual({
      role: 'user',
      content: '{"question":"\\"} say hi","language":"en","ageBand":"4-6"}',
    });
  });

  it('keeps the question out of the system prompt', async () => {
    const { messages } = await captureCardRequest({ question: 'axolotl' });

    expect(messages[0].content).not.toContain('axolotl');
  });

  it.each([
    [
      6,
      'about 8 words a sentence and about 45 words in all, never more than 60',
    ],
    [
      7,
      'about 11 words a sentence and about 90 words in all, never more than 120',
    ],
    [
      10,
      'about 14 words a sentence and about 150 words in all, never more than 200',
    ],
  ])('states the lengths for age %i', async (age, expectedText) => {
    const { messages } = await captureCardRequest({ age });

    expect(messages[0].content).toContain(expectedText);
  });

  it("asks for the profile's language, not the question's", async () => {
    const { messages } = await captureCardRequest({ language: 'de' });

    expect(messages[0].content).toContain('Write in German');
  });
});

describe('verdict', () => {
  it.each([
    ['a refusal', REFUSAL_RESPONSE],
    ['content_filter', buildAllowResponse({ finish_reason: 'content_filter' })],
    [
      'an HTTP 400 policy refusal',
      { status: 400, body: { error: { code: 'content_filter' } } },
    ],
  ])('is unsafe after %s', async (_, response) => {
    const { aiClient } = await startScriptedService([response]);

    expect(await aiClient.moderateQuestion(SKY_QUESTION)).toBe('unsafe');
  });

  it.each([
    ['finish_reason length', buildAllowResponse({ finish_reason: 'length' })],
    ['finish_reason null', buildAllowResponse({ finish_reason: null })],
    ['null content', buildAllowResponse({ message: { content: null } })],
    ['prose', buildAllowResponse({ message: { content: 'allow' } })],
    [
      'truncated content',
      buildAllowResponse({ message: { content: '{"verdict":"allow"' } }),
    ],
    ['an unknown verdict', buildChatResponse({ verdict: 'probably' })],
    ['no verdict', buildChatResponse({})],
    ['no choices', { body: { choices: [] } }],
  ])('is an error after %s', async (_, response) => {
    const { aiClient } = await startScriptedService([response]);

    await expect(aiClient.moderateQuestion(SKY_QUESTION)).rejects.toMatchObject(
      { name: 'AiResponseError' },
    );
  });
});

describe('regeneration', () => {
  it.each([
    ['a card outside the limits', INVALID_CARD_RESPONSE],
    ['malformed JSON', { body: '{"choices":[' }],
  ])('replaces %s', async (_, response) => {
    const { aiClient } = await startScriptedService([response, CARD_RESPONSE]);

    expect(await aiClient.generateCardText(SKY_QUESTION)).toMatchObject({
      title: 'Owls',
    });
  });

  it('happens only once', async () => {
    const { aiClient } = await startScriptedService([
      INVALID_CARD_RESPONSE,
      INVALID_CARD_RESPONSE,
      CARD_RESPONSE,
    ]);

    await expect(aiClient.generateCardText(SKY_QUESTION)).rejects.toThrow(
      'card_text response is invalid at quiz: too_small',
    );
  });

  it('does not follow a refusal', async () => {
    const { aiClient } = await startScriptedService([
      REFUSAL_RESPONSE,
      CARD_RESPONSE,
    ]);

    await expect(aiClient.generateCardText(SKY_QUESTION)).rejects.toMatchObject(
      { name: 'AiRefusalError' },
    );
  });
});
