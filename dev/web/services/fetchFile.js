const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Performs the HTTP part of fileStorage.downloadFile. Calls saveBlob only for
 * a complete response with status 200.
 */
export async function fetchFile({ url, headers, signal }, saveBlob) {
  const timeoutSignal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, {
    headers,
    cache: 'no-store',
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  });
  const blob = await response.blob();
  if (response.status === 200) {
    await saveBlob(blob);
  }
  const retryAfter = response.headers.get('Retry-After');
  return {
    statusCode: response.status,
    contentType: response.headers.get('Content-Type'),
    retryAfterSeconds: retryAfter === null ? null : Number(retryAfter),
  };
}
