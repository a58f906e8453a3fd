import * as v from 'valibot';
import { LANGUAGES } from '../config/languages';

const language = v.picklist(LANGUAGES);
const nullableString = v.nullable(v.string());

const card = v.object({
  id: v.string(),
  questionId: v.string(),
  ownerId: nullableString,
  title: v.string(),
  body: v.string(),
  terms: v.array(v.object({ term: v.string(), definition: v.string() })),
  quiz: v.array(
    v.object({
      prompt: v.string(),
      options: v.array(v.string()),
      correctIndex: v.number(),
    }),
  ),
  language,
  ageAtAsk: v.number(),
  createdAt: v.string(),
  imageMediaId: nullableString,
  imageFileName: nullableString,
  audioMediaId: nullableString,
  audioFileName: nullableString,
  coloringPage: v.nullable(
    v.object({ renderedFileName: v.string(), updatedAt: v.string() }),
  ),
  flashcardProgress: v.array(
    v.object({
      termKey: v.string(),
      isKnown: v.boolean(),
      lastSeenAt: v.string(),
    }),
  ),
});

const question = v.variant('status', [
  v.object({
    status: v.picklist(['pending', 'done', 'rejected', 'failed']),
    id: v.string(),
    askedAt: v.string(),
    cardId: nullableString,
    ownerId: nullableString,
    text: v.string(),
    redactedText: v.string(),
    ageAtAsk: v.number(),
    language,
    errorCode: nullableString,
  }),
  v.object({
    status: v.literal('deleted'),
    id: v.string(),
    askedAt: v.string(),
    cardId: nullableString,
    pendingDeletionOwnerId: nullableString,
  }),
]);

export const RECORD_SCHEMAS = { card, question };
