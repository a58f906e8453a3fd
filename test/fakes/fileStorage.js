import { fetchFile } from '../../dev/web/services/fetchFile';

export function createFakeFileStorage() {
  const bytesByFileName = new Map();

  function getBytes(fileName) {
    if (!bytesByFileName.has(fileName)) {
      throw new Error(`File does not exist: fileName=${fileName}`);
    }
    return bytesByFileName.get(fileName);
  }

  return {
    getFileUri: jest.fn(fileName => `file:///files/${fileName}`),
    hasFile: jest.fn(async fileName => bytesByFileName.has(fileName)),
    listFileNames: jest.fn(async () => [...bytesByFileName.keys()]),
    readFile: jest.fn(async (fileName, encoding) =>
      getBytes(fileName).toString(encoding),
    ),
    writeFile: jest.fn(async (fileName, contents, encoding) => {
      bytesByFileName.set(fileName, Buffer.from(contents, encoding));
    }),
    appendFile: jest.fn(async (fileName, text) => {
      const bytes = bytesByFileName.get(fileName) ?? Buffer.alloc(0);
      bytesByFileName.set(fileName, Buffer.concat([bytes, Buffer.from(text)]));
    }),
    deleteFile: jest.fn(async fileName => {
      bytesByFileName.delete(fileName);
    }),
    moveFile: jest.fn(async (sourceFileName, destinationFileName) => {
      const bytes = getBytes(sourceFileName);
      bytesByFileName.delete(sourceFileName);
      bytesByFileName.set(destinationFileName, bytes);
    }),
    downloadFile: jest.fn(({ fileName, ...request }) =>
      fetchFile(request, async blob => {
        bytesByFileName.set(fileName, Buffer.from(await blob.arrayBuffer()));
      }),
    ),
  };
}
