import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { SKY_QUESTION } from './fixtures.js';
import { buildChatResponse, startScriptedService } from './scriptedService.js';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn(async () => {}) }));

const ALLOW_RESPONSE = buildChatResponse({ verdict: 'allow' });

async function runModeration(responses, serviceOverrides) {
  const { aiClient, requests } = await startScriptedService(
    responses,
    serviceOverrides,
  );
  const [{ value, reason }] = await Promise.allSettled([
    aiClient.moderateQuestion(SKY_QUESTION),
  ]);
  return { requests, verdict: value, error: reason };
}

describe('requests', () => {
  it('sends apiKey as a bearer token', async () => {
    const { requests } = await runModeration([ALLOW_RESPONSE], {
      apiKey: 'key-1',
    });

    expect(requests[0].headers.authorization).toBe('Bearer key-1');
  });

  it('sends only protocol headers without an apiKey', async () => {
    const { requests } = await runModeration([ALLOW_RESPONSE]);

    expect(Object.keys(requests[0].headers).sort()).toEqual([
      'accept-encoding',
      'connection',
      'content-length',
      'content-type',
      'host',
      'user-agent',
    ]);
  });

  it('requests an uncompressed response', async () => {
    const { requests } = await runModeration([ALLOW_RESPONSE]);

    expect(requests[0].headers['accept-encoding']).toBe('identity');
  });

  it('does not follow a redirect', async () => {
    const { requests } = await runModeration([
      { status: 307, headers: { location: '/other' } },
    ]);

    expect(requests.map(({ url }) => url)).toEqual(['/v1/chat/completions']);
  });
});

describe('retries', () => {
  it.each([408, 429, 500, 503])('retries HTTP %i', async status => {
    const { verdict } = await runModeration([{ status }, ALLOW_RESPONSE]);

    expect(verdict).toBe('allow');
  });

  it.each([400, 401, 404])('does not retry HTTP %i', async status => {
    const { requests } = await runModeration([{ status }]);

    expect(requests).toHaveLength(1);
  });

  it('stops after 3 attempts', async () => {
    const { requests } = await runModeration([{ status: 500 }]);

    expect(requests).toHaveLength(3);
  });

  it.each([
    ['7', 7000],
    ['soon', 0],
    ['-1', 0],
  ])(
    'converts Retry-After %s to a delay of %i ms',
    async (retryAfter, expectedDelayMs) => {
      await runModeration([
        { status: 429, headers: { 'retry-after': retryAfter } },
        ALLOW_RESPONSE,
      ]);

      expect(sleep.mock.lastCall[0]).toBe(expectedDelayMs);
    },
  );

  it('does not retry when Retry-After is over 20 seconds', async () => {
    const { requests } = await runModeration([
      { status: 429, headers: { 'retry-after': '21' } },
    ]);

    expect(requests).toHaveLength(1);
  });
});

describe('errors', () => {
  it.each([
    ['plain text', 'Unauthorized'],
    ['an integer code', { error: { message: 'Invalid key', code: 401 } }],
    ['JSON null', 'null'],
  ])('reports the status of an error body with %s', async (_, body) => {
    const { error } = await runModeration([{ status: 401, body }]);

    expect(error.message).toBe(
      'question_moderation request failed with HTTP 401',
    );
  });

  it('rejects a body over the size limit', async () => {
    const { error } = await runModeration([{ body: 'a'.repeat(256_001) }]);

    expect(error.message).toBe(
      'question_moderation response exceeds 256000 bytes',
    );
  });

  it.each([
    [
      'an error body',
      { status: 400, body: { error: { message: 'ECHO', code: 'ECHO' } } },
    ],
    ['malformed JSON', { body: 'ECHO' }],
    [
      'malformed content',
      buildChatResponse(null, { message: { content: 'ECHO' } }),
    ],
    ['a verdict', buildChatResponse({ verdict: 'ECHO' })],
    ['a property name', buildChatResponse({ verdict: 'allow', ECHO: 1 })],
    ['a finish_reason', buildChatResponse(null, { finish_reason: 'ECHO' })],
  ])('does not quote %s', async (_, response) => {
    const { error } = await runModeration([response]);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('ECHO');
  });
});
