// Models react-native-fs 2.20: RNFSManager and Downloader, in Java and Objective-C.
import { Buffer, isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { createPendingPromise } from './promises';

export const fileSystem = {};

export function resetFileSystem() {
  Object.assign(fileSystem, {
    bytesByPath: new Map(),
    optionsByDirectory: new Map(),
    isDiskFull: false,
    // { statusCode, headers, body, failure: 'unreachable' | 'reset' | 'stall' }
    response: null,
    downloadJobs: [],
  });
}

function getAllPaths() {
  return [
    ...fileSystem.bytesByPath.keys(),
    ...fileSystem.optionsByDirectory.keys(),
  ];
}

function assertPathExists(path) {
  if (!getAllPaths().includes(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

function writeBytes(path, bytes) {
  assertPathExists(posix.dirname(path));
  if (fileSystem.isDiskFull) {
    fileSystem.bytesByPath.set(path, bytes.subarray(0, -1));
    throw new Error('ENOSPC: no space left on device');
  }
  fileSystem.bytesByPath.set(path, bytes);
}

async function downloadOnAndroid(
  { toFile, begin },
  { statusCode, headers, body, failure },
) {
  if (statusCode >= 300) {
    return { statusCode, bytesWritten: 0 };
  }
  begin({ statusCode, headers, contentLength: body.length });
  writeBytes(toFile, Buffer.from(failure ? body.slice(0, 1) : body));
  if (failure === 'reset') {
    throw new Error('Connection reset');
  }
  return failure === 'stall'
    ? createPendingPromise()
    : { statusCode, bytesWritten: body.length };
}

async function downloadOnIos(
  { toFile, begin, resumable },
  { statusCode, headers, body, failure },
) {
  if (body.length > 0) {
    begin({ statusCode, headers, contentLength: body.length });
  }
  if (failure === 'reset') {
    resumable?.();
  }
  if (failure) {
    return createPendingPromise();
  }
  if (statusCode >= 300 || fileSystem.isDiskFull) {
    return { statusCode, bytesWritten: 0 };
  }
  writeBytes(toFile, Buffer.from(body));
  return { statusCode, bytesWritten: body.length };
}

async function runDownload(options) {
  const response = {
    statusCode: 200,
    headers: {},
    body: '',
    ...fileSystem.response,
  };
  if (response.failure === 'unreachable') {
    throw new Error('Could not connect to the server');
  }
  return Platform.OS === 'ios'
    ? downloadOnIos(options, response)
    : downloadOnAndroid(options, response);
}

export const RNFS = {
  DocumentDirectoryPath: '/App Container/Documents',
  CachesDirectoryPath: '/App Container/Caches',
  async mkdir(path, options = {}) {
    fileSystem.optionsByDirectory.set(path, options);
  },
  async exists(path) {
    return getAllPaths().includes(path);
  },
  async readdir(directory) {
    assertPathExists(directory);
    return getAllPaths()
      .filter(path => posix.dirname(path) === directory)
      .map(path => posix.basename(path));
  },
  async readFile(path, encoding) {
    assertPathExists(path);
    const bytes = fileSystem.bytesByPath.get(path);
    if (encoding === 'utf8' && !isUtf8(bytes)) {
      throw new Error('Invalid UTF-8 detected');
    }
    return bytes.toString(encoding);
  },
  async writeFile(path, contents, encoding) {
    writeBytes(path, Buffer.from(contents, encoding));
  },
  async appendFile(path, contents, encoding) {
    const previousBytes = fileSystem.bytesByPath.get(path) ?? Buffer.alloc(0);
    writeBytes(
      path,
      Buffer.concat([previousBytes, Buffer.from(contents, encoding)]),
    );
  },
  async unlink(rootPath) {
    assertPathExists(rootPath);
    for (const path of getAllPaths()) {
      if (`${path}/`.startsWith(`${rootPath}/`)) {
        fileSystem.bytesByPath.delete(path);
        fileSystem.optionsByDirectory.delete(path);
      }
    }
  },
  async moveFile(sourcePath, destinationPath) {
    const { bytesByPath } = fileSystem;
    assertPathExists(sourcePath);
    assertPathExists(posix.dirname(destinationPath));
    if (Platform.OS === 'ios' && bytesByPath.has(destinationPath)) {
      throw new Error('An item with the same name already exists');
    }
    bytesByPath.set(destinationPath, bytesByPath.get(sourcePath));
    bytesByPath.delete(sourcePath);
  },
  downloadFile(options) {
    const jobId = fileSystem.downloadJobs.length;
    fileSystem.downloadJobs.push({ ...options, isStopped: false });
    return { jobId, promise: runDownload(options) };
  },
  stopDownload(jobId) {
    fileSystem.downloadJobs[jobId].isStopped = true;
  },
};
