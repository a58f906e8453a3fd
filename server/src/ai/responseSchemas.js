import { z } from 'zod';

// These are sent as strict JSON schemas. Some services reject length, range and
// item-count keywords, so cardText.js enforces the limits instead.
export const STRUCTURED_OUTPUT_SCHEMAS = {
  question_moderation: z.strictObject({
    verdict: z.enum(['allow', 'unsafe', 'unclear', 'needs_support']),
  }),
  card_text: z.strictObject({
    title: z.string(),
    sentences: z.array(z.string()),
    terms: z.array(
      z.strictObject({ term: z.string(), definition: z.string() }),
    ),
    quiz: z.array(
      z.strictObject({
        prompt: z.string(),
        options: z.array(z.string()),
        // z.int() would add the minimum and maximum keywords.
        correctIndex: z.number().meta({ type: 'integer' }),
      }),
    ),
    imagePrompt: z.string(),
  }),
  text_moderation: z.strictObject({ verdict: z.enum(['allow', 'unsafe']) }),
  image_moderation: z.strictObject({ verdict: z.enum(['allow', 'unsafe']) }),
};

export const chatCompletionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z
          .object({
            content: z.string().nullish(),
            refusal: z.string().nullish(),
          })
          .nullish(),
      }),
    )
    .min(1),
});

export const imageGenerationSchema = z.object({
  data: z
    .array(
      z.union([
        z.object({ b64_json: z.string().min(1) }),
        z.object({ url: z.string().min(1) }),
      ]),
    )
    .min(1),
});
