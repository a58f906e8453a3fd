import { authenticateToken } from '../accounts/sessions.js';
import { ApiError } from '../errors.js';

export function getBearerToken(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '');
  if (!match) {
    throw new ApiError('invalid_token');
  }
  return match[1];
}

/** Sets request.account. */
export function requireAccount({ database }) {
  return async (request, _response, next) => {
    request.account = await authenticateToken(
      database,
      getBearerToken(request),
    );
    next();
  };
}

/** Sets request.account, to null if there is no Authorization header. */
export function allowGuestOrAccount({ database }) {
  return async (request, _response, next) => {
    request.account =
      request.get('Authorization') === undefined
        ? null
        : await authenticateToken(database, getBearerToken(request));
    next();
  };
}
