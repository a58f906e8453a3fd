import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { Agent, request } from 'undici';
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

const dispatcher = new Agent();

async function readBody(body, { stage, maxByteCount }) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of body) {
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
  const retryAfterSeconds = Math.max(Number(headers['retry-after']) || 0, 0);
  const isTransient = status === 408 || status === 429 || status >= 500;
  return new AiRequestError(`${stage} request failed with HTTP ${status}`, {
    isRetryable: isTransient && retryAfterSeconds <= MAX_RETRY_AFTER_SECONDS,
    retryAfterSeconds,
  });
}

// undici's request costs much less CPU than fetch. It follows no redirect, so
// the body never reaches an unconfigured address.
async function sendRequest(
  url,
  requestOptions,
  { stage, maxByteCount, signal },
) {
  try {
    const { statusCode, headers, body } = await request(url, {
      ...requestOptions,
      dispatcher,
      signal,
    });
    const bytes = await readBody(body, { stage, maxByteCount });
    return { status: statusCode, headers, bytes };
  } catch (error) {
    signal?.throwIfAborted();
    if (error instanceof AiResponseError) {
      throw error;
    }
    throw new AiRequestError(
      `${stage} connection failed with code ${error.code ?? 'unknown'}`,
      { isRetryable: true },
    );
  }
}

function requestBytes(url, requestOptions, options) {
  const { stage, signal } = options;
  return pRetry(
    async () => {
      const response = await sendRequest(url, requestOptions, options);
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

function getServiceHeaders({ apiKey }) {
  return {
    // undici's request does not decompress a response.
    'accept-encoding': 'identity',
    // Some gateways reject a request that has no user-agent.
    'user-agent': 'wonderpip-server',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
}

/** options is { stage, maxByteCount, signal }. Resolves with a Buffer. */
export function postJson(service, path, body, options) {
  return requestBytes(
    service.baseUrl + path,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...getServiceHeaders(service),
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
    { headers: getServiceHeaders(service) },
    options,
  );
}
