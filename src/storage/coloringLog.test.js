import { createFileStorage } from '../services/fileStorage';
import {
  fileSystem,
  resetFileSystem,
} from '../services/testDoubles/reactNativeFs';
import { appendLogEntries, readOperations } from './coloringLog';

jest.mock(
  'react-native-fs',
  () => require('../services/testDoubles/reactNativeFs').RNFS,
);

let fileStorage;

function createStroke(id, pathData = 'M1 2Q1 2 -3.5 4L5 6') {
  return {
    type: 'stroke',
    id,
    color: '#F03E3E',
    origin: { x: 1, y: 2 },
    width: 12,
    isClipped: false,
    pathData,
  };
}

function appendEntries(...entries) {
  return appendLogEntries(fileStorage, 'card-1', entries);
}

async function readOperationIds() {
  return (await readOperations(fileStorage, 'card-1')).map(({ id }) => id);
}

beforeEach(() => {
  resetFileSystem();
  fileStorage = createFileStorage();
});

it('reads back an appended operation', async () => {
  await appendEntries(createStroke('a'));

  expect(await readOperations(fileStorage, 'card-1')).toEqual([
    createStroke('a'),
  ]);
});

it('omits an undone operation', async () => {
  await appendEntries(createStroke('a'), createStroke('b'), {
    type: 'undo',
    id: 'b',
  });

  expect(await readOperationIds()).toEqual(['a']);
});

it('loses only the operation whose append was interrupted', async () => {
  await appendEntries(createStroke('a'));
  await fileStorage.appendFile(
    'card-1.coloring.jsonl',
    '\n{"type":"stroke","id":"b","col',
  );
  await appendEntries(createStroke('c'));

  expect(await readOperationIds()).toEqual(['a', 'c']);
});

it('reads an operation once when a full disk cut its first append short', async () => {
  await appendEntries(createStroke('a'));
  fileSystem.isDiskFull = true;
  await expect(appendEntries(createStroke('b'))).rejects.toThrow('ENOSPC');
  fileSystem.isDiskFull = false;

  await appendEntries(createStroke('b'));

  expect(await readOperationIds()).toEqual(['a', 'b']);
});

it('skips a line that is not valid UTF-8', async () => {
  await fileStorage.writeFile('card-1.coloring.jsonl', '////', 'base64');
  await appendEntries(createStroke('a'));

  expect(await readOperationIds()).toEqual(['a']);
});

it('skips a stroke with invalid path data', async () => {
  await appendEntries(createStroke('a', 'M1 2Q3'), createStroke('b'));

  expect(await readOperationIds()).toEqual(['b']);
});

it('applies entries once when a retry appended them twice', async () => {
  const entries = [{ type: 'undo', id: 'b' }, createStroke('c')];
  await appendEntries(createStroke('a'), createStroke('b'));

  await appendEntries(...entries, ...entries);

  expect(await readOperationIds()).toEqual(['a', 'c']);
});
