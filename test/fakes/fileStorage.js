import { fetchFile } from '../../dev/web/services/fetchFile';

// The adapter in src/services/ accepts only these names.
function validateFileName(fileName) {
  if (!/^[\w-][\w.-]*$/.test(fileName)) {
    throw new Error(`Invalid fileName: "${fileName}"`);
  }
  return fileName;
}

export function createFakeFileStorage() {
  const bytesByFileName = new Map();

  function hasFile(fileName) {
    return bytesByFileName.has(validateFileName(fileName));
  }

  function getBytes(fileName) {
    if (!hasFile(fileName)) {
      throw new Error(`File does not exist: fileName=${fileName}`);
    }
    return bytesByFileName.get(fileName);
  }

  function setBytes(fileName, bytes) {
    bytesByFileName.set(validateFileName(fileName), bytes);
  }

  return {
    getFileUri: jest.fn(
      fileName => `file:///files/${validateFileName(fileName)}`,
    ),
    hasFile: jest.fn(async fileName => hasFile(fileName)),
    listFileNames: jest.fn(async () => [...bytesByFileName.keys()]),
    readFile: jest.fn(async (fileName, encoding) =>
      getBytes(fileName).toString(encoding),
    ),
    writeFile: jest.fn(async (fileName, contents, encoding) => {
      setBytes(fileName, Buffer.from(contents, encoding));
    }),
    appendFile: jest.fn(async (fileName, text) => {
      const bytes = hasFile(fileName) ? getBytes(fileName) : Buffer.alloc(0);
      setBytes(fileName, Buffer.concat([bytes, Buffer.from(text)]));
    }),
    deleteFile: jest.fn(async fileName => {
      bytesByFileName.delete(validateFileName(fileName));
    }),
    moveFile: jest.fn(async (sourceFileName, destinationFileName) => {
      setBytes(destinationFileName, getBytes(sourceFileName));
      bytesByFileName.delete(sourceFileName);
    }),
    downloadFile: jest.fn(({ fileName, ...request }) =>
      fetchFile(request, async blob => {
        setBytes(fileName, Buffer.from(await blob.arrayBuffer()));
      }),
    ),
  };
}
