import { ApiError } from '../errors.js';
import { serializeError } from '../logger.js';

function describeClientError(error) {
  // Only the OpenAPI validator sets `errors`, and only there is an unknown field named.
  return (
    error.errors
      ?.map(({ path, message }) => `${path}: ${message}`)
      .join('; ') ?? error.message
  );
}

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError('malformed_json');
  }
  if (error.type === 'entity.too.large') {
    return new ApiError('body_too_large', {
      message: `The request body exceeds ${error.limit} bytes`,
    });
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('invalid_request', {
      status: error.status,
      message: describeClientError(error),
    });
  }
  return new ApiError('internal_error');
}

function sendJsonError(_request, response, { code, message }) {
  response.json({ error: { code, message } });
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found', {
    message: 'No route has this method and path',
  });
}

export function createErrorHandler(logger, sendError = sendJsonError) {
  return (error, request, response, _next) => {
    const apiError = toApiError(error);
    // A client that disconnects aborts its own request, which is not a server fault.
    if (apiError.status >= 500 && !response.destroyed) {
      logger.error('Request failed', {
        route: request.route?.path,
        error: serializeError(error),
      });
    }
    if (apiError.retryAfterSeconds) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    response.locals.errorCode = apiError.code;
    sendError(request, response.status(apiError.status), apiError);
  };
}
