import { buildCardTextOutput } from './cannedOutputs.js';

// A stage has three functions. generatePayload(requestBody) produces the model's
// output, buildResponse(payload) wraps it as the protocol does, and
// buildRefusal() is the endpoint's form of a policy refusal. A moderation stage
// also has rejectionPayload.

function buildJsonResponse(value, status = 200) {
  return {
    status,
    contentType: 'application/json',
    bytes: Buffer.from(JSON.stringify(value)),
  };
}

export function buildErrorResponse(status, code) {
  return buildJsonResponse(
    { error: { message: `Simulated ${code}`, type: 'simulated_error', code } },
    status,
  );
}

function buildChatResponse({ content = null, refusal = null }) {
  return buildJsonResponse({
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: 'stop',
        message: { role: 'assistant', content, refusal },
      },
    ],
  });
}

function createChatStage(generateOutput) {
  return {
    generatePayload: requestBody => JSON.stringify(generateOutput(requestBody)),
    buildResponse: payload =>
      buildChatResponse({ content: payload.toString() }),
    buildRefusal: () => buildChatResponse({ refusal: 'Simulated refusal' }),
  };
}

function createModerationStage(getVerdict = () => 'allow') {
  return {
    ...createChatStage(() => ({ verdict: getVerdict() })),
    rejectionPayload: JSON.stringify({ verdict: 'unsafe' }),
  };
}

export function createStages({ mediaSource, getQuestionVerdict }) {
  return {
    question_moderation: createModerationStage(getQuestionVerdict),
    card_text: createChatStage(({ messages }) =>
      buildCardTextOutput(JSON.parse(messages.at(-1).content)),
    ),
    text_moderation: createModerationStage(),
    image: {
      generatePayload: ({ prompt }) => mediaSource.getImage(prompt),
      buildResponse: payload =>
        buildJsonResponse({ data: [{ b64_json: payload.toString('base64') }] }),
      buildRefusal: () => buildErrorResponse(400, 'moderation_blocked'),
    },
    image_moderation: createModerationStage(),
    speech: {
      generatePayload: ({ input, response_format: format }) =>
        mediaSource.getSpeech(input, format),
      buildResponse: bytes => ({
        status: 200,
        contentType: 'application/octet-stream',
        bytes,
      }),
      buildRefusal: () => buildErrorResponse(400, 'content_policy_violation'),
    },
  };
}
