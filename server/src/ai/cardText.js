import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { containsUrl } from '../privacy/onlineAddresses.js';
import { buildCardBody } from './cardBody.js';
import { validateResponse } from './responseParsing.js';

// "3 * 4", "2*3*4", "5 < 7" and a quiz's "____" are plain text.
const MARKUP_PATTERNS = [
  /\*\*|~~|`/,
  /(?<![\p{L}\p{N}])([*_])[\p{L}\p{N}][^*_]*\1/u,
  /(?:^|[.!?:] )(?:#{1,6} |[*•>-] \p{L})/u,
  /\]\(/,
  /<\/?[a-z][^<>]*>/i,
];
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}]/u;

function containsMarkup(text) {
  return MARKUP_PATTERNS.some(pattern => pattern.test(text));
}

function areTextsDistinct(texts) {
  const keys = texts.map(text => text.toLowerCase().replace(/(?<=.)[.!]$/, ''));
  return new Set(keys).size === texts.length;
}

function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .refine(
      text => !UNPRINTABLE_PATTERN.test(text),
      'has an unprintable character',
    )
    .refine(text => !containsUrl(text), 'has a URL')
    .refine(text => !containsMarkup(text), 'has Markdown or HTML');
}

// The lengths and item counts are those of Card in openapi.yaml.
const cardTextSchema = z.object({
  title: createTextSchema(120),
  body: createTextSchema(3000),
  terms: z
    .array(
      z.object({
        term: createTextSchema(60),
        definition: createTextSchema(240),
      }),
    )
    .max(6)
    .refine(
      terms => areTextsDistinct(terms.map(({ term }) => term)),
      'has duplicates',
    ),
  quiz: z
    .array(
      z.object({
        prompt: createTextSchema(240),
        options: z
          .array(createTextSchema(120))
          .length(3)
          .refine(areTextsDistinct, 'has duplicates'),
        correctIndex: z.int().min(0).max(2),
      }),
    )
    .min(3)
    .max(5),
  imagePrompt: createTextSchema(700),
});

// Models tend to put the correct option first.
function shuffleOptions({ prompt, options, correctIndex }) {
  const shuffledOptions = [];
  for (const option of options) {
    shuffledOptions.splice(randomInt(shuffledOptions.length + 1), 0, option);
  }
  return {
    prompt,
    options: shuffledOptions,
    correctIndex: shuffledOptions.indexOf(options[correctIndex]),
  };
}

/** Converts a card_text output to a card's text, or throws AiResponseError. */
export function buildCardText({ sentences, ...fields }, { maxWordCount }) {
  const cardText = validateResponse('card_text', cardTextSchema, {
    ...fields,
    body: buildCardBody(sentences, maxWordCount),
  });
  return { ...cardText, quiz: cardText.quiz.map(shuffleOptions) };
}
