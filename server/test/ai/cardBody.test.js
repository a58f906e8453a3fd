import { expect, it } from 'vitest';
import { buildCardBody } from '../../src/ai/cardBody.js';

it.each([
  [7, 'Owls hoot. They hunt at night. Wow!'],
  [6, 'Owls hoot. They hunt at night.'],
  [5, 'Owls hoot.'],
  [1, ''],
])(
  'keeps the leading sentences that fit %i words',
  (maxWordCount, expectedBody) => {
    expect(
      buildCardBody(
        ['Owls hoot.', 'They hunt at night.', 'Wow!'],
        maxWordCount,
      ),
    ).toBe(expectedBody);
  },
);

it.each([
  'They hunt at',
  'They hunt,',
  'They hunt...',
  'They hunt…',
  'What is your favourite bird?',
  ' ',
])('drops the ending "%s"', ending => {
  expect(buildCardBody(['Owls hoot.', ending], 60)).toBe('Owls hoot.');
});

it('drops a fragment that the word limit would leave at the end', () => {
  expect(buildCardBody(['Owls hoot.', 'They hunt', 'at night.'], 4)).toBe(
    'Owls hoot.',
  );
});

it.each([
  'Ask me anything!',
  'Feel free to ask more!',
  'Let me know what you think.',
  'Would you like to know more about owls?',
  'Frag mich gern noch etwas!',
  'Möchtest du mehr über Eulen wissen?',
  '¡Pregúntame lo que quieras!',
  '¿Quieres saber más?',
])('removes the invitation "%s"', invitation => {
  expect(buildCardBody(['Owls hoot.', invitation, 'They fly.'], 60)).toBe(
    'Owls hoot. They fly.',
  );
});

it.each([
  'Ask a grown-up you trust.',
  'Scientists want to know more.',
  'Scientists keep asking why.',
  'Bees come back for more nectar.',
  'Why? Because they are hungry.',
  'An owl says "hoo!"',
  'Die Eule ruft „Huhu!“',
  'Frag deine Eltern.',
  'Wir fragen uns oft, warum.',
  'Pregunta a tu familia.',
])('keeps "%s"', sentence => {
  expect(buildCardBody([sentence], 60)).toBe(sentence);
});
