import { describe, expect } from 'vitest';
import { getErrorSummary } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { buildAskBody, JSON_HEADERS } from './support/requestBodies.js';

describe('request validation', () => {
  it.for([
    [
      'a missing field',
      { language: undefined },
      '400 invalid_request',
      'language',
    ],
    [
      'an unknown field',
      { childName: 'Mia' },
      '400 invalid_request',
      'childName',
    ],
    ['age 3', { age: 3 }, '400 invalid_request', '/body/age'],
    ['age 13', { age: 13 }, '400 invalid_request', '/body/age'],
    ['an age in a string', { age: '5' }, '400 invalid_request', '/body/age'],
    [
      'February 30',
      { localDate: '2026-02-30' },
      '400 invalid_request',
      'localDate',
    ],
    ['a NUL character', { question: 'Why\0?' }, '400 invalid_request', 'NUL'],
    [
      'a lone surrogate',
      { question: 'Why\ud83d?' },
      '400 invalid_request',
      'surrogate',
    ],
    [
      'a blank question',
      { question: ' \n\u200b ' },
      '400 question_empty',
      'question',
    ],
    [
      '201 characters',
      { question: 'a'.repeat(201) },
      '400 question_too_long',
      '201',
    ],
    [
      'an oversized body',
      { question: 'a'.repeat(70_000) },
      '413 body_too_large',
      '65536',
    ],
  ])(
    'names the cause for %s',
    async ([, overrides, expectedError, cause], { guest }) => {
      const response = await guest.postQuestion(overrides);

      expect(getErrorSummary(response)).toBe(expectedError);
      expect(response.body.error.message).toContain(cause);
    },
  );

  it('uses no quota for an invalid question', async ({ guest }) => {
    await guest.postQuestion({ question: '' });

    expect(await guest.getQuota()).toEqual({ limit: 3, remaining: 3 });
  });

  it('counts an emoji as one character', async ({ guest }) => {
    const response = await guest.postQuestion({ question: '🦕'.repeat(200) });

    expect(response.body.status).toBe('ok');
  });

  it('rejects malformed JSON', async ({ guest }) => {
    const response = await guest.sendRequest(
      'post',
      '/ask',
      '{"question":',
      JSON_HEADERS,
    );

    expect(getErrorSummary(response)).toBe('400 malformed_json');
  });

  it.for([
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=latin1' },
    { ...JSON_HEADERS, 'Content-Encoding': 'gzip' },
  ])('rejects the headers %o', async (headers, { guest }) => {
    const response = await guest.sendRequest(
      'post',
      '/ask',
      JSON.stringify(buildAskBody()),
      headers,
    );

    expect(getErrorSummary(response)).toBe('415 invalid_request');
  });

  it.for(['/quota', '/quota?installId=a%00', '/media/1', '/media/%E0'])(
    'rejects GET %s',
    async (path, { guest }) => {
      expect(getErrorSummary(await guest.sendRequest('get', path))).toBe(
        '400 invalid_request',
      );
    },
  );

  it.for(['/ASK', '/ask/'])(
    'validates a request to %s',
    async (path, { guest }) => {
      const response = await guest.sendRequest(
        'post',
        path,
        buildAskBody({ age: 40 }),
      );

      expect(getErrorSummary(response)).toBe('400 invalid_request');
    },
  );

  it('answers an unknown route in the error format', async ({ guest }) => {
    expect(getErrorSummary(await guest.sendRequest('get', '/unknown'))).toBe(
      '404 not_found',
    );
  });
});
