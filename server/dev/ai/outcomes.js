import { buildErrorResponse } from './stages.js';

const HUGE_BYTE_COUNT = 16_000_000;

function sendResponse(response, { status, contentType, bytes }) {
  response.status(status).type(contentType).send(bytes);
}

async function generateResponse(stage, requestBody) {
  return stage.buildResponse(await stage.generatePayload(requestBody));
}

function createPayloadHandler(createPayload) {
  return (response, stage) =>
    sendResponse(response, stage.buildResponse(createPayload()));
}

/** Each handler takes (response, stage, requestBody). */
export const OUTCOME_HANDLERS = {
  ok: async (response, stage, requestBody) =>
    sendResponse(response, await generateResponse(stage, requestBody)),
  // A generation stage has no verdict, so it rejects by refusing.
  reject: (response, stage) =>
    sendResponse(
      response,
      stage.rejectionPayload
        ? stage.buildResponse(stage.rejectionPayload)
        : stage.buildRefusal(),
    ),
  refuse: (response, stage) => sendResponse(response, stage.buildRefusal()),
  fail: response =>
    sendResponse(response, buildErrorResponse(500, 'server_error')),
  rate_limit: response =>
    sendResponse(
      response.set('Retry-After', '1'),
      buildErrorResponse(429, 'rate_limit_exceeded'),
    ),
  hang: () => {},
  reset: response => response.socket.resetAndDestroy(),
  truncate: async (response, stage, requestBody) => {
    const { status, contentType, bytes } = await generateResponse(
      stage,
      requestBody,
    );
    // The full Content-Length tells the client that the body is incomplete.
    response
      .status(status)
      .type(contentType)
      .set('Content-Length', bytes.length);
    response.write(bytes.subarray(0, bytes.length / 2), () =>
      response.destroy(),
    );
  },
  corrupt: createPayloadHandler(() => Buffer.from('{"corrupt payload')),
  huge: createPayloadHandler(() => Buffer.alloc(HUGE_BYTE_COUNT, 'a')),
  empty: createPayloadHandler(() => Buffer.alloc(0)),
};
