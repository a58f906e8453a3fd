import { splitIntoParagraphs } from './paragraphs';

it('starts a paragraph after every third sentence', () => {
  expect(
    splitIntoParagraphs('Bees fly. They hum! They dance. ¡Qué bien!'),
  ).toEqual(['Bees fly. They hum! They dance.', '¡Qué bien!']);
});

it('does not break after an abbreviation or an ordinal number', () => {
  const body =
    'Dr. Lee sah am 3. Mai z. B. Wale bzw. einen Hai bei St. Helena.';

  expect(splitIntoParagraphs(body)).toEqual([body]);
});
