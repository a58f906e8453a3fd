import pLimit from 'p-limit';
import RNFS from 'react-native-fs';
import { downloadToPath } from './fileDownload';
import { convertPathToUri, deletePath } from './fileSystem';

const ROOT_DIRECTORY = `${RNFS.DocumentDirectoryPath}/storage`;
const FILES_DIRECTORY = `${ROOT_DIRECTORY}/files`;
// Holds writes and downloads until they are complete.
const TEMPORARY_DIRECTORY = `${ROOT_DIRECTORY}/temporary`;
// Holds the previous version of a file while it is being replaced.
const BACKUP_DIRECTORY = `${ROOT_DIRECTORY}/backup`;

// Android parses paths as URIs, where characters such as ":" and "#" have a meaning.
const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

function getFilePath(fileName) {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(
      `fileName must match ${FILE_NAME_PATTERN}, received "${fileName}"`,
    );
  }
  return `${FILES_DIRECTORY}/${fileName}`;
}

function getBackupPath(fileName) {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

async function restoreOrDeleteBackup(fileName) {
  if (await RNFS.exists(getFilePath(fileName))) {
    await RNFS.unlink(getBackupPath(fileName));
  } else {
    await RNFS.moveFile(getBackupPath(fileName), getFilePath(fileName));
  }
}

// iOS cannot move onto an existing file, and deleting that file first would lose it if the
// process were killed before the move.
async function replaceFile(sourcePath, fileName) {
  const filePath = getFilePath(fileName);
  if (!(await RNFS.exists(filePath))) {
    await RNFS.moveFile(sourcePath, filePath);
    return;
  }
  await RNFS.moveFile(filePath, getBackupPath(fileName));
  try {
    await RNFS.moveFile(sourcePath, filePath);
  } finally {
    await restoreOrDeleteBackup(fileName);
  }
}

async function initializeDirectories() {
  await RNFS.mkdir(ROOT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  for (const directory of [
    FILES_DIRECTORY,
    TEMPORARY_DIRECTORY,
    BACKUP_DIRECTORY,
  ]) {
    await RNFS.mkdir(directory);
  }
  for (const fileName of await RNFS.readdir(TEMPORARY_DIRECTORY)) {
    await RNFS.unlink(`${TEMPORARY_DIRECTORY}/${fileName}`);
  }
  for (const fileName of await RNFS.readdir(BACKUP_DIRECTORY)) {
    await restoreOrDeleteBackup(fileName);
  }
}

export function createFileStorage() {
  const runExclusively = pLimit(1);
  let isInitialized = false;
  let temporaryFileCount = 0;

  // Operations run one at a time, in call order, so that none observes a half-replaced file.
  function enqueueOperation(runOperation) {
    return runExclusively(async () => {
      if (!isInitialized) {
        await initializeDirectories();
        isInitialized = true;
      }
      return runOperation();
    });
  }

  function createTemporaryPath() {
    temporaryFileCount += 1;
    return `${TEMPORARY_DIRECTORY}/${temporaryFileCount}`;
  }

  function writeFile(fileName, contents, encoding) {
    return enqueueOperation(async () => {
      const temporaryPath = createTemporaryPath();
      try {
        await RNFS.writeFile(temporaryPath, contents, encoding);
        await replaceFile(temporaryPath, fileName);
      } finally {
        await deletePath(temporaryPath);
      }
    });
  }

  // The transfer runs outside the queue, where a slow network delays no other operation.
  async function downloadFile({ url, headers, fileName }) {
    const path = await enqueueOperation(createTemporaryPath);
    try {
      const response = await downloadToPath({ url, headers, path });
      if (response.statusCode === 200) {
        await enqueueOperation(() => replaceFile(path, fileName));
      }
      return response;
    } finally {
      await deletePath(path);
    }
  }

  return {
    getFileUri: fileName => convertPathToUri(getFilePath(fileName)),
    hasFile: fileName =>
      enqueueOperation(() => RNFS.exists(getFilePath(fileName))),
    listFileNames: () => enqueueOperation(() => RNFS.readdir(FILES_DIRECTORY)),
    readFile: (fileName, encoding) =>
      enqueueOperation(() => RNFS.readFile(getFilePath(fileName), encoding)),
    writeFile,
    appendFile: (fileName, text) =>
      enqueueOperation(() =>
        RNFS.appendFile(getFilePath(fileName), text, 'utf8'),
      ),
    deleteFile: fileName =>
      enqueueOperation(() => deletePath(getFilePath(fileName))),
    moveFile: (sourceFileName, destinationFileName) =>
      enqueueOperation(() =>
        replaceFile(getFilePath(sourceFileName), destinationFileName),
      ),
    downloadFile,
  };
}
