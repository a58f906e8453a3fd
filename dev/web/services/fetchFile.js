const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Performs the HTTP part of fileStorage.downloadFile. Calls saveBlob only for
 * a complete response with status 200.
 */
export async function fetchFile({ url, headers }, saveBlob) {
  const response = await fetch(url, {
    headers,
    cache: 'no-store',
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const blob = await response.blob();
  if (response.status === 200) {
    await saveBlob(blob);
  }

  return {
    statusCode: response.status,
    contentType: response.headers.get('Content-Type'),
  };
}
