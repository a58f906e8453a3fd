import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { AiRefusalError, AiRequestError, AiResponseError } from './aiErrors.js';
import { parseJson } from './responseParsing.js';

const RETRY_OPTIONS = { retries: 2, minTimeout: 150, randomize: true };
// A child is waiting, so a longer Retry-After fails the request immediately.
const MAX_RETRY_AFTER_SECONDS = 20;
const REFUSAL_CODES = [
  'moderation_blocked',
  'content_policy_violation',
  'content_filter',
];

async function readBody(response, { stage, maxByteCount }) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new AiResponseError(
        `${stage} response exceeds ${maxByteCount} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function createStatusError(stage, { status, headers, bytes }) {
  const errorCode = parseJson(bytes.toString())?.error?.code;
  if (status === 400 && REFUSAL_CODES.includes(errorCode)) {
    return new AiRefusalError(stage);
  }
  const retryAfterSeconds = Math.max(
    Number(headers.get('retry-after')) || 0,
    0,
  );
  const isTransient = status === 408 || status === 429 || status >= 500;
  return new AiRequestError(`${stage} request failed with HTTP ${status}`, {
    isRetryable: isTransient && retryAfterSeconds <= MAX_RETRY_AFTER_SECONDS,
    retryAfterSeconds,
  });
}

async function fetchResponse(
  url,
  requestInit,
  { stage, maxByteCount, signal },
) {
  try {
    // Following a redirect would send the body to an unconfigured address.
    const response = await fetch(url, {
      ...requestInit,
      redirect: 'manual',
      signal,
    });
    const bytes = await readBody(response, { stage, maxByteCount });
    return { status: response.status, headers: response.headers, bytes };
  } catch (error) {
    signal?.throwIfAborted();
    // fetch reports every connection error as a TypeError.
    if (error instanceof TypeError) {
      throw new AiRequestError(
        `${stage} connection failed with code ${error.cause?.code ?? 'unknown'}`,
        { isRetryable: true },
      );
    }
    throw error;
  }
}

function requestBytes(url, requestInit, options) {
  const { stage, signal } = options;
  return pRetry(
    async () => {
      const response = await fetchResponse(url, requestInit, options);
      if (response.status !== 200) {
        throw createStatusError(stage, response);
      }
      return response.bytes;
    },
    {
      ...RETRY_OPTIONS,
      signal,
      shouldRetry: ({ error }) => error.isRetryable,
      async onFailedAttempt({ error, retriesLeft }) {
        if (error.isRetryable && retriesLeft > 0) {
          // sleep rejects with its own AbortError; callers expect signal.reason.
          await sleep(error.retryAfterSeconds * 1000, null, { signal }).catch(
            () => signal.throwIfAborted(),
          );
        }
      },
    },
  );
}

function getAuthorizationHeaders({ apiKey }) {
  return apiKey ? { authorization: `Bearer ${apiKey}` } : {};
}

/** options is { stage, maxByteCount, signal }. Resolves with a Buffer. */
export function postJson(service, path, body, options) {
  return requestBytes(
    service.baseUrl + path,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...getAuthorizationHeaders(service),
      },
      body: JSON.stringify(body),
    },
    options,
  );
}

/** Like postJson, for a URL that the service returned. */
export async function downloadFile(service, url, options) {
  const resolvedUrl = URL.parse(url, service.baseUrl);
  if (resolvedUrl?.origin !== new URL(service.baseUrl).origin) {
    throw new AiResponseError(
      `${options.stage} response has a url outside the origin of baseUrl`,
    );
  }
  return requestBytes(
    resolvedUrl,
    { headers: getAuthorizationHeaders(service) },
    options,
  );
}
