import { createFileStorage } from './fileStorage';
import { mockPlatform, PLATFORMS } from './testDoubles/platform';
import {
  createPendingPromise,
  flushPromises,
  trackPromise,
} from './testDoubles/promises';
import { fileSystem, resetFileSystem, RNFS } from './testDoubles/reactNativeFs';

jest.mock('react-native-fs', () => require('./testDoubles/reactNativeFs').RNFS);
jest.useFakeTimers();

describe.each(PLATFORMS)('on %s', platform => {
  let fileStorage;

  beforeEach(() => {
    jest.restoreAllMocks();
    mockPlatform(platform);
    resetFileSystem();
    fileStorage = createFileStorage();
  });

  function writePage(text) {
    return fileStorage.writeFile('page.txt', text, 'utf8');
  }

  function readPage() {
    return fileStorage.readFile('page.txt', 'utf8');
  }

  function downloadImage(response) {
    fileSystem.response = response;
    return fileStorage.downloadFile({
      url: 'https://api.wonderpip.test/media/1',
      headers: { Authorization: 'Bearer token' },
      fileName: 'image.jpg',
    });
  }

  it('returns a percent-encoded file URI', () => {
    expect(fileStorage.getFileUri('image.jpg')).toBe(
      'file:///App%20Container/Documents/storage/files/image.jpg',
    );
  });

  it.each(['../secret', 'a/b', '..', 'card:1', ''])(
    'rejects the fileName "%s"',
    async fileName => {
      await expect(fileStorage.deleteFile(fileName)).rejects.toThrow(
        'fileName must match',
      );
    },
  );

  it('excludes its directory from backups', async () => {
    await writePage('text');

    expect(
      fileSystem.optionsByDirectory.get('/App Container/Documents/storage'),
    ).toEqual({ NSURLIsExcludedFromBackupKey: true });
  });

  it('retries a failed initialization', async () => {
    jest.spyOn(RNFS, 'mkdir').mockRejectedValueOnce(new Error('EIO'));
    await expect(fileStorage.listFileNames()).rejects.toThrow('EIO');

    expect(await fileStorage.listFileNames()).toEqual([]);
  });

  it('decodes base64 contents', async () => {
    await fileStorage.writeFile('page.txt', 'R3LDvG4=', 'base64');

    expect(await readPage()).toBe('Grün');
  });

  it('applies concurrent operations in call order', async () => {
    await Promise.all([
      writePage('old'),
      writePage('a'),
      fileStorage.appendFile('page.txt', 'b'),
    ]);

    expect(await readPage()).toBe('ab');
  });

  it('keeps the previous contents when the disk is full', async () => {
    await writePage('old');
    fileSystem.isDiskFull = true;

    await expect(writePage('new')).rejects.toThrow('ENOSPC');

    expect(await readPage()).toBe('old');
  });

  it.each([
    [1, 'old'],
    [2, 'new'],
  ])(
    'after a kill that follows move %i of a write, reads "%s"',
    async (moveCount, expectedText) => {
      await writePage('old');
      const { moveFile } = RNFS;
      const moveSpy = jest.spyOn(RNFS, 'moveFile');
      moveSpy.mockImplementation(async (...paths) => {
        await moveFile(...paths);
        if (moveSpy.mock.calls.length === moveCount) {
          await createPendingPromise();
        }
      });
      writePage('new');
      await flushPromises();

      fileStorage = createFileStorage();

      expect(await readPage()).toBe(expectedText);
    },
  );

  it('deletes a file', async () => {
    await writePage('text');

    await fileStorage.deleteFile('page.txt');

    expect(await fileStorage.hasFile('page.txt')).toBe(false);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile('page.txt')).resolves.toBeUndefined();
  });

  it('moves a file onto an existing one', async () => {
    await writePage('old');
    await fileStorage.writeFile('draft.txt', 'new', 'utf8');

    await fileStorage.moveFile('draft.txt', 'page.txt');

    expect(await readPage()).toBe('new');
    expect(fileSystem.bytesByPath.size).toBe(1);
  });

  it('keeps the destination when the source of a move is missing', async () => {
    await writePage('old');

    await expect(fileStorage.moveFile('draft.txt', 'page.txt')).rejects.toThrow(
      'ENOENT',
    );

    expect(await readPage()).toBe('old');
  });

  describe('downloadFile', () => {
    it('stores the body of a 200 response', async () => {
      await downloadImage({ body: 'pixels' });

      expect(await fileStorage.readFile('image.jpg', 'utf8')).toBe('pixels');
    });

    it('sends the request headers', async () => {
      await downloadImage({ body: 'pixels' });

      expect(fileSystem.downloadJobs[0].headers).toEqual({
        Authorization: 'Bearer token',
      });
    });

    it.each(['Content-Type', 'content-type'])(
      'reads the %s header',
      async headerName => {
        const response = await downloadImage({
          headers: { [headerName]: 'image/jpeg' },
          body: 'pixels',
        });

        expect(response).toEqual({
          statusCode: 200,
          contentType: 'image/jpeg',
        });
      },
    );

    it.each([202, 404, 500])(
      'stores nothing for status %i',
      async statusCode => {
        const response = await downloadImage({ statusCode, body: '{}' });

        expect(response.statusCode).toBe(statusCode);
        expect(fileSystem.bytesByPath.size).toBe(0);
      },
    );

    it.each(['unreachable', 'reset'])(
      'rejects and stores nothing when the connection is %s',
      async failure => {
        await expect(
          downloadImage({ body: 'pixels', failure }),
        ).rejects.toThrow(/connect|interrupted/i);

        expect(fileSystem.bytesByPath.size).toBe(0);
      },
    );

    it('rejects and stores nothing when the disk is full', async () => {
      fileSystem.isDiskFull = true;

      await expect(downloadImage({ body: 'pixels' })).rejects.toThrow(
        /ENOSPC|incomplete/,
      );

      expect(fileSystem.bytesByPath.size).toBe(0);
    });

    it('times out a stalled transfer', async () => {
      const download = trackPromise(
        downloadImage({ body: 'pixels', failure: 'stall' }),
      );

      await jest.advanceTimersByTimeAsync(120_000);

      expect(download.message).toBe('Download timed out after 120000 ms');
    });

    it('stops a transfer that timed out', async () => {
      trackPromise(downloadImage({ body: 'pixels', failure: 'stall' }));

      await jest.advanceTimersByTimeAsync(120_000);

      expect(fileSystem.downloadJobs[0].isStopped).toBe(true);
    });

    it('does not list a transfer in progress', async () => {
      trackPromise(downloadImage({ body: 'pixels', failure: 'stall' }));
      await flushPromises();

      expect(await fileStorage.listFileNames()).toEqual([]);
    });

    it('deletes the partial file of a killed process', async () => {
      trackPromise(downloadImage({ body: 'pixels', failure: 'stall' }));
      await flushPromises();

      await createFileStorage().listFileNames();

      expect(fileSystem.bytesByPath.size).toBe(0);
    });
  });
});
