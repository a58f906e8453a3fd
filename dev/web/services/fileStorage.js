import { Buffer } from 'buffer';
import { createStore, del, entries, set } from 'idb-keyval';
import pLimit from 'p-limit';
import { fetchFile } from './fetchFile';

// Fails to decode, as the path of a missing file does on a phone.
const MISSING_FILE_URI = 'data:,';

/**
 * Stores files in IndexedDB. getFileUri is synchronous, so every file also has
 * an object URL, created at start-up or when the file is written.
 */
export async function createFileStorage() {
  const store = createStore('preview', 'files');
  const filesByName = new Map();
  // Concurrent appends would otherwise extend the same previous contents.
  const enqueueWrite = pLimit(1);

  function unregisterFile(fileName) {
    if (filesByName.has(fileName)) {
      URL.revokeObjectURL(filesByName.get(fileName).uri);
      filesByName.delete(fileName);
    }
  }

  function registerFile(fileName, blob) {
    unregisterFile(fileName);
    filesByName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(fileName) {
    if (!filesByName.has(fileName)) {
      throw new Error(`File does not exist: fileName=${fileName}`);
    }
    return filesByName.get(fileName).blob;
  }

  async function saveBlob(fileName, blob) {
    await set(fileName, blob, store);
    registerFile(fileName, blob);
  }

  async function deleteBlob(fileName) {
    await del(fileName, store);
    unregisterFile(fileName);
  }

  for (const [fileName, blob] of await entries(store)) {
    registerFile(fileName, blob);
  }

  return {
    getFileUri: fileName => filesByName.get(fileName)?.uri ?? MISSING_FILE_URI,
    hasFile: async fileName => filesByName.has(fileName),
    listFileNames: async () => [...filesByName.keys()],
    readFile: async (fileName, encoding) =>
      Buffer.from(await getBlob(fileName).arrayBuffer()).toString(encoding),
    writeFile: (fileName, contents, encoding) =>
      enqueueWrite(() =>
        saveBlob(fileName, new Blob([Buffer.from(contents, encoding)])),
      ),
    appendFile: (fileName, text) =>
      enqueueWrite(() => {
        const previousContents = filesByName.get(fileName)?.blob ?? '';
        return saveBlob(fileName, new Blob([previousContents, text]));
      }),
    deleteFile: fileName => enqueueWrite(() => deleteBlob(fileName)),
    moveFile: (sourceFileName, destinationFileName) =>
      enqueueWrite(async () => {
        await saveBlob(destinationFileName, getBlob(sourceFileName));
        await deleteBlob(sourceFileName);
      }),
    downloadFile: ({ fileName, ...request }) =>
      fetchFile(request, blob => enqueueWrite(() => saveBlob(fileName, blob))),
  };
}
