import RNFS from 'react-native-fs';

const IDLE_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

function getHeader(headers, lowerCaseName) {
  const headerName = Object.keys(headers ?? {}).find(
    name => name.toLowerCase() === lowerCaseName,
  );
  return headerName ? headers[headerName] : null;
}

async function runDownloadJob({ url, headers, path }) {
  let responseHead;
  let failJob;
  const failure = new Promise((resolve, reject) => {
    failJob = message => reject(new Error(message));
  });
  const job = RNFS.downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    connectionTimeout: IDLE_TIMEOUT_MS,
    readTimeout: IDLE_TIMEOUT_MS,
    begin: event => {
      responseHead = event;
    },
    // iOS never settles job.promise for an interrupted or stopped job that it could resume.
    resumable: () => failJob('Download was interrupted'),
  });

  const timeoutId = setTimeout(() => {
    failJob(`Download timed out after ${DOWNLOAD_TIMEOUT_MS} ms`);
    RNFS.stopDownload(job.jobId);
  }, DOWNLOAD_TIMEOUT_MS);
  try {
    const result = await Promise.race([failure, job.promise]);
    return { ...responseHead, ...result };
  } finally {
    clearTimeout(timeoutId);
  }
}

/** `path` holds a complete body only when this resolves with statusCode 200. */
export async function downloadToPath({ url, headers, path }) {
  const response = await runDownloadJob({ url, headers, path });
  const { statusCode, bytesWritten, contentLength } = response;
  // iOS resolves with bytesWritten 0 when it cannot store the body.
  if (
    statusCode === 200 &&
    (bytesWritten === 0 || bytesWritten < contentLength)
  ) {
    throw new Error(
      `Download is incomplete: bytesWritten is ${bytesWritten}, contentLength is ${contentLength}`,
    );
  }

  return {
    statusCode,
    contentType: getHeader(response.headers, 'content-type'),
  };
}
