import { randomUUID } from 'node:crypto';
import { getUtcDate } from '../../src/dates.js';

// Fixed at import, so that a test that runs across midnight uses one date.
export const TODAY = getUtcDate();
export const JSON_HEADERS = { 'Content-Type': 'application/json' };
export const INSTALL_ID = 'test-install-1';
export const TYPED_QUESTION = 'How do magnets work?';
export const CATALOG_QUESTION = 'Why is the sky blue?';
export const CREDENTIALS = {
  email: 'parent@example.com',
  password: 'correct horse',
};

export const CARD_TEXT = {
  title: 'Magnets',
  body: 'A magnet pulls on iron.',
  terms: [{ term: 'iron', definition: 'A strong metal.' }],
  quiz: ['nail', 'paper clip', 'can'].map(answer => ({
    prompt: 'What does a magnet pull?',
    options: [answer, 'leaf', 'sock'],
    correctIndex: 0,
  })),
};

export const CRASH_REPORT = {
  errorName: 'TypeError',
  stackFrames: ['renderCard:1:2048'],
  platform: 'android',
  appVersion: '1.0.0',
};

export function buildAskBody(overrides) {
  return {
    question: TYPED_QUESTION,
    age: 5,
    language: 'en',
    installId: INSTALL_ID,
    localDate: TODAY,
    ...overrides,
  };
}

export function buildCardUpload({ question, ...overrides } = {}) {
  return {
    id: randomUUID(),
    ...CARD_TEXT,
    createdAt: '2026-03-01T10:00:05.000Z',
    question: {
      id: randomUUID(),
      text: TYPED_QUESTION,
      askedAt: '2026-03-01T10:00:00.000Z',
      ageAtAsk: 5,
      language: 'en',
      ...question,
    },
    ...overrides,
  };
}

export function buildReport(overrides) {
  return {
    reason: 'wrong',
    question: TYPED_QUESTION,
    age: 5,
    language: 'en',
    card: CARD_TEXT,
    ...overrides,
  };
}

export function buildReceipt({
  transactionId = 'purchase-1',
  plan = 'monthly',
  expiresAt = '2100-01-01T00:00:00.000Z',
  renewal = 'ends',
} = {}) {
  return `fake:${transactionId}:${plan}:${Date.parse(expiresAt)}:${renewal}`;
}
