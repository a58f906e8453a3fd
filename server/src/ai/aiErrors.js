// These errors are logged, and a service can echo its input, so no message or
// cause holds text from a request or a response.

export class AiRequestError extends Error {
  name = 'AiRequestError';

  constructor(message, { isRetryable, retryAfterSeconds = 0 }) {
    super(message);
    this.isRetryable = isRetryable;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class AiResponseError extends Error {
  name = 'AiResponseError';
}

export class AiRefusalError extends Error {
  name = 'AiRefusalError';

  constructor(stage) {
    super(`${stage} request was refused by the service's content policy`);
  }
}

/** Resolves with refusalValue on an AiRefusalError; other errors propagate. */
export async function catchRefusal(promise, refusalValue) {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof AiRefusalError) {
      return refusalValue;
    }
    throw error;
  }
}
