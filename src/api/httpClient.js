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

/** Every request of the app passes through the returned functions. */
export function createHttpClient({
  baseUrl,
  fileStorage,
  hasConsent,
  getSessionToken,
  onSessionExpired,
}) {
  const axiosInstance = axios.create({ baseURL: baseUrl });
  axiosInstance.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertAxiosError(error)),
  );

  async function runGuardedRequest(
    performRequest,
    { requiresConsent = true, token: explicitToken } = {},
  ) {
    if (requiresConsent && !hasConsent()) {
      throw new AppError('consent_required', 'consentGivenAt is null');
    }
    const usesSession = explicitToken === undefined;
    const token = usesSession ? getSessionToken() : explicitToken;
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const result = await performRequest(headers);
      // Otherwise one account's response would be stored as another's.
      if (usesSession && token !== getSessionToken()) {
        throw new AppError('session_changed', 'The session token changed');
      }
      return result;
    } catch (error) {
      if (error.code === 'invalid_token' && token === getSessionToken()) {
        onSessionExpired();
      }
      throw error;
    }
  }

  function sendRequest({ requiresConsent, token, ...config }) {
    return runGuardedRequest(
      async headers => {
        // The axios timeout option is only an idle timeout on iOS, and Android
        // reports it as a network error.
        const controller = new AbortController();
        const { signal } = controller;
        const timeoutId = setTimeout(
          () => controller.abort(),
          REQUEST_TIMEOUT_MS,
        );
        try {
          return await axiosInstance.request({ ...config, headers, signal });
        } finally {
          clearTimeout(timeoutId);
        }
      },
      { requiresConsent, token },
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
