import fc from 'fast-check';
import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { it as baseIt } from '../support/fixtures.js';
import { UPLOAD_MEDIA } from '../support/mediaFiles.js';
import {
  buildAskBody,
  buildCardUpload,
  buildReceipt,
  buildReport,
  CRASH_REPORT,
  CREDENTIALS,
  JSON_HEADERS,
} from '../support/requestBodies.js';

const SEED = 20270108;
const ID = '00000000-0000-4000-8000-000000000001';

const RATE_LIMIT_NAMES = [
  'ACCOUNT_QUESTIONS',
  'AUTH_REQUESTS',
  'PASSWORD_ATTEMPTS',
  'PASSWORD_RESETS',
  'REPORTS',
];

const VALID_REQUESTS = [
  ['post', '/ask', buildAskBody({ questionId: ID, userId: null })],
  ['post', '/auth/sign-up', CREDENTIALS],
  ['post', '/auth/sign-in', CREDENTIALS],
  [
    'post',
    '/auth/password-reset',
    { email: CREDENTIALS.email, language: 'de' },
  ],
  [
    'post',
    '/auth/password-reset/confirm',
    { ...CREDENTIALS, code: '12345678' },
  ],
  ['delete', '/account', { password: 'wrong password' }],
  [
    'post',
    '/cards',
    buildCardUpload({ id: ID, question: { id: ID }, ...UPLOAD_MEDIA }),
  ],
  ['put', '/subscription', { receipt: buildReceipt() }],
  ['post', '/reports', buildReport()],
  ['post', '/events', { events: ['app_opened'], crashReports: [CRASH_REPORT] }],
];

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  'text\0with NUL',
  'lone \ud83d surrogate',
  '\udc00@example.com',
  `${'İ'.repeat(240)}@example.com`,
  '🦕'.repeat(64),
  'a@b.de '.repeat(142),
  "'); --",
  '\\u0000',
  '__proto__',
  '2026-02-30',
  '0000-00-00',
  '2026-02-30T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2026-01-01 00:00:00+01',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  `${ID}\n`,
  `999999999999999_${ID}`,
  `-1_${ID}`,
];

const EDGE_CASE_BODIES = [
  '',
  'null',
  '[]',
  '{}',
  '{"__proto__":{}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
];

const arbitraryText = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS),
  fc.string({ unit: 'binary' }),
);

const arbitraryQueryValue = fc.oneof(
  arbitraryText.map(text => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom(
    '%',
    '%E0%80',
    '%ED%A0%80',
    '1e2',
    '50',
    ID,
    `${ID},`,
    '2026-01-01',
  ),
);

function createArbitraryQuery(names) {
  return fc
    .array(
      fc.tuple(
        fc.constantFrom(...names, `${names[0]}[a]`),
        arbitraryQueryValue,
      ),
      { maxLength: 3 },
    )
    .map(pairs => pairs.map(pair => pair.join('=')).join('&'));
}

/** Lists the key path of every value in a body. Of an array, only the first item is visited. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const entries = Object.entries(
    Array.isArray(value) ? value.slice(0, 1) : value,
  );
  return entries.flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(keyPath => [key, ...keyPath]),
  ]);
}

function replaceValue(body, keyPath, value) {
  const copy = structuredClone(body);
  const container = keyPath
    .slice(0, -1)
    .reduce((object, key) => object[key], copy);
  container[keyPath.at(-1)] = value;
  return copy;
}

/** The client also checks each response against openapi.yaml. */
function assertNoServerError(arbitraries, sendRequest, examples = []) {
  return fc.assert(
    fc.asyncProperty(...arbitraries, async (...values) => {
      const { status } = await sendRequest(...values);
      expect(status).toBeLessThan(500);
      // A rate limit would keep the input from reaching the route.
      expect(status).not.toBe(429);
    }),
    { seed: SEED, numRuns: examples.length + 100, examples },
  );
}

const it = baseIt.extend({
  proParent: async ({ startApi }, use) => {
    const guest = await startApi(
      Object.fromEntries(
        RATE_LIMIT_NAMES.map(name => [`RATE_LIMIT_${name}`, '100000']),
      ),
    );
    const parent = await guest.createAccountClient();
    await parent.submitReceipt(buildReceipt());
    await use(parent);
  },
});

describe.each(VALID_REQUESTS)(
  '%s %s gives no server error',
  (method, path, validBody) => {
    it('for any value of any field', async ({ proParent }) => {
      const keyPaths = listKeyPaths(validBody);
      let requestCount = 0;

      await assertNoServerError(
        [
          fc.constantFrom(...keyPaths),
          fc.oneof(arbitraryText, fc.jsonValue(), fc.constant(undefined)),
        ],
        (keyPath, value) => {
          // With a repeated id, the idempotent routes would store nothing.
          requestCount += 1;
          const uniqueId = String(requestCount).padStart(8, '0') + ID.slice(8);
          const bodyText = JSON.stringify(
            replaceValue(validBody, keyPath, value),
          ).replaceAll(ID, uniqueId);
          return proParent.sendRequest(method, path, bodyText, JSON_HEADERS);
        },
        keyPaths.flatMap(keyPath =>
          EDGE_CASE_STRINGS.map(text => [keyPath, text]),
        ),
      );
    });

    it('for any body, content type and encoding', async ({ proParent }) => {
      const arbitraryBody = fc.oneof(
        fc.constant(JSON.stringify(validBody)),
        fc.constantFrom(...EDGE_CASE_BODIES),
        fc.json(),
        arbitraryText,
      );
      const arbitraryHeaders = fc.record({
        'Content-Type': fc.constantFrom(
          'application/json',
          'APPLICATION/JSON; charset=utf-16',
          'application/json; charset=utf-99',
          'application/json; charset',
          'application/problem+json',
          'application/x-www-form-urlencoded',
          'multipart/form-data',
          'application/*',
          '*/*',
          ';',
          '',
        ),
        'Content-Encoding': fc.oneof(
          fc.constant('identity'),
          fc.constantFrom('', 'gzip', 'unknown'),
        ),
      });

      await assertNoServerError(
        [arbitraryBody, arbitraryHeaders],
        (bodyText, headers) =>
          proParent.sendRequest(method, path, bodyText, headers),
        EDGE_CASE_BODIES.map(bodyText => [bodyText, JSON_HEADERS]),
      );
    });
  },
);

describe('no server error results from', () => {
  it.for([
    ['/cards', ['ids', 'cursor', 'limit']],
    ['/quota', ['installId', 'localDate']],
  ])('any query of GET %s', async ([path, names], { proParent }) => {
    await assertNoServerError(
      [createArbitraryQuery(names)],
      query => proParent.sendRequest('get', `${path}?${query}`),
      names.flatMap(name =>
        EDGE_CASE_STRINGS.map(text => [
          String(new URLSearchParams({ [name]: text })),
        ]),
      ),
    );
  });

  it.for([
    ['get', '/media'],
    ['delete', '/cards'],
  ])('any id in %s %s/:id', async ([method, path], { proParent }) => {
    await assertNoServerError([arbitraryQueryValue], id =>
      proParent.sendRequest(method, `${path}/${id}`),
    );
  });

  it.for([
    ['get', '/quota?installId=a'],
    ['get', `/media/${ID}`],
    ['get', '/account'],
    ['get', '/cards'],
    ['get', '/cards/ids'],
    ['delete', `/cards/${ID}`],
  ])('an unexpected body in %s %s', async ([method, path], { proParent }) => {
    await assertNoServerError(
      [fc.json()],
      bodyText => proParent.sendRequest(method, path, bodyText, JSON_HEADERS),
      EDGE_CASE_BODIES.map(bodyText => [bodyText]),
    );
  });

  it('any values in the account deletion form', async ({ proParent }) => {
    await assertNoServerError(
      [createArbitraryQuery(['email', 'password'])],
      query =>
        supertest(proParent.baseUrl)
          .post('/account-deletion')
          .type('form')
          .send(`confirmation=on&${query}`),
    );
  });
});
