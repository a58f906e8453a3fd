import { z } from 'zod';
import { AiRefusalError, AiResponseError } from './aiErrors.js';
import { downloadFile, postJson } from './httpClient.js';
import { parseResponse } from './responseParsing.js';
import {
  chatCompletionSchema,
  imageGenerationSchema,
  STRUCTURED_OUTPUT_SCHEMAS,
} from './responseSchemas.js';

// Reasoning models count their reasoning against this limit.
const MAX_COMPLETION_TOKENS = 4096;
const MAX_CHAT_BYTE_COUNT = 256_000;
const MAX_MEDIA_BYTE_COUNT = 12_000_000;

function buildResponseFormat(stage) {
  const schema = z.toJSONSchema(STRUCTURED_OUTPUT_SCHEMAS[stage]);
  delete schema.$schema;
  return {
    type: 'json_schema',
    json_schema: { name: stage, strict: true, schema },
  };
}

const RESPONSE_FORMATS = Object.fromEntries(
  Object.keys(STRUCTURED_OUTPUT_SCHEMAS).map(stage => [
    stage,
    buildResponseFormat(stage),
  ]),
);

export async function requestStructuredOutput(
  service,
  { stage, systemPrompt, userContent, signal },
) {
  const bytes = await postJson(
    service,
    '/chat/completions',
    {
      model: service.model,
      store: false,
      max_completion_tokens: MAX_COMPLETION_TOKENS,
      messages: [
        { role: 'system', content: systemPrompt },
        { role: 'user', content: userContent },
      ],
      response_format: RESPONSE_FORMATS[stage],
    },
    { stage, maxByteCount: MAX_CHAT_BYTE_COUNT, signal },
  );
  const { choices } = parseResponse(
    stage,
    chatCompletionSchema,
    bytes.toString(),
  );
  const { message, finish_reason: finishReason } = choices[0];
  if (message?.refusal || finishReason === 'content_filter') {
    throw new AiRefusalError(stage);
  }
  if (finishReason !== 'stop') {
    throw new AiResponseError(
      `${stage} response has a finish_reason other than "stop" (max_completion_tokens is ${MAX_COMPLETION_TOKENS})`,
    );
  }
  return parseResponse(
    stage,
    STRUCTURED_OUTPUT_SCHEMAS[stage],
    message?.content ?? '',
  );
}

export async function requestImage(service, { prompt, signal }) {
  const options = {
    stage: 'image',
    maxByteCount: MAX_MEDIA_BYTE_COUNT,
    signal,
  };
  // Some models reject response_format, so the service chooses the form.
  const bytes = await postJson(
    service,
    '/images/generations',
    { model: service.model, prompt, n: 1, size: '1024x1024' },
    options,
  );
  const [image] = parseResponse(
    'image',
    imageGenerationSchema,
    bytes.toString(),
  ).data;
  return image.b64_json
    ? Buffer.from(image.b64_json, 'base64')
    : downloadFile(service, image.url, options);
}

// The protocol allows 4,096 characters, more than a card's title and body can have.
export function requestSpeech(service, { text, signal }) {
  const { model, voice, format } = service;
  return postJson(
    service,
    '/audio/speech',
    { model, voice, input: text, response_format: format },
    { stage: 'speech', maxByteCount: MAX_MEDIA_BYTE_COUNT, signal },
  );
}
