import { randomUUID } from 'node:crypto';

export function createLogin() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

export function createSyncedCard(cardIndex = 1, overrides = {}) {
  const timestamp = new Date(Date.UTC(2027, 0, 1, 0, cardIndex)).toISOString();
  return {
    id: `card-${cardIndex}`,
    title: `Title ${cardIndex}`,
    body: 'Air scatters blue light.',
    imageUrl: null,
    audioUrl: null,
    terms: [
      { term: `term ${cardIndex}`, definition: `definition ${cardIndex}` },
    ],
    quiz: [
      {
        prompt: 'What scatters?',
        options: ['Light', 'Sand', 'Rain'],
        correctIndex: 0,
      },
      {
        prompt: 'Which colour?',
        options: ['Red', 'Blue', 'Pink'],
        correctIndex: 1,
      },
      {
        prompt: 'What is around us?',
        options: ['Ice', 'Mud', 'Air'],
        correctIndex: 2,
      },
    ],
    createdAt: timestamp,
    question: {
      id: `question-${cardIndex}`,
      text: `Question ${cardIndex}?`,
      askedAt: timestamp,
      ageAtAsk: 8,
      language: 'en',
    },
    ...overrides,
  };
}

export function createSession(accountOverrides) {
  return {
    token: 'token-1',
    account: {
      userId: 'user-1',
      email: 'parent@example.com',
      tier: 'free',
      proExpiresAt: null,
      plan: null,
      ...accountOverrides,
    },
  };
}

export function createPaidSession(proExpiresAt = '2999-01-01T00:00:00.000Z') {
  return createSession({ tier: 'pro', plan: 'yearly', proExpiresAt });
}
