import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { AppError } from '../utils/appError';

function convertAxiosError(error) {
  if (axios.isCancel(error)) {
    return new AppError('timeout', `No response in ${REQUEST_TIMEOUT_MS} ms`);
  }
  if (!error.response) {
    return new AppError('unreachable', error.message, { cause: error });
  }
  const { code = 'service_unavailable', message = error.message } =
    error.response.data?.error ?? {};
  return new AppError(code, message);
}

function createHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Every request of the app passes through the returned functions. */
export function createHttpClient({
  baseUrl,
  fileStorage,
  hasConsent,
  getUserId,
  getSessionToken,
  onSessionExpired,
}) {
  const axiosInstance = axios.create({ baseURL: baseUrl });
  axiosInstance.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertAxiosError(error)),
  );

  function assertCurrentUser(userId) {
    if (userId !== getUserId()) {
      throw new AppError('account_changed', 'userId is no longer signed in');
    }
  }

  /** Keeps one account's request and response from being treated as another's. */
  async function runSessionRequest(performRequest, userId = getUserId()) {
    assertCurrentUser(userId);
    const token = getSessionToken();
    if (userId !== null && token === null) {
      throw new AppError('invalid_token', 'The session token has expired');
    }
    try {
      const result = await performRequest(createHeaders(token));
      assertCurrentUser(userId);
      return result;
    } catch (error) {
      if (error.code === 'invalid_token' && token === getSessionToken()) {
        onSessionExpired();
      }
      throw error;
    }
  }

  /**
   * `userId` is the account that the request is for, or null for a guest.
   * `token`, which can be null, is sent in place of the session's.
   */
  async function runGuardedRequest(
    performRequest,
    { requiresConsent = true, userId, token } = {},
  ) {
    if (requiresConsent && !hasConsent()) {
      throw new AppError('consent_required', 'consentGivenAt is null');
    }
    return token === undefined
      ? runSessionRequest(performRequest, userId)
      : performRequest(createHeaders(token));
  }

  // The axios timeout option is only an idle timeout on iOS, and Android
  // reports it as a network error.
  async function requestWithTimeout(config) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await axiosInstance.request({
        ...config,
        signal: controller.signal,
      });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function sendRequest({ requiresConsent, userId, token, ...config }) {
    return runGuardedRequest(
      headers => requestWithTimeout({ ...config, headers }),
      { requiresConsent, userId, token },
    );
  }

  function downloadFile({ url, fileName }) {
    return runGuardedRequest(async headers => {
      const response = await fileStorage.downloadFile({
        url: axiosInstance.getUri({ url }),
        headers,
        fileName,
      });
      if (response.statusCode === 401) {
        throw new AppError('invalid_token', `GET ${url} returned 401`);
      }
      return response;
    });
  }

  return { sendRequest, downloadFile };
}
