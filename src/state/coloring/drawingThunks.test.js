import { readOperations } from '../../storage/coloringLog';
import { drawingLoaded } from './coloringSlice';
import { addOperation, undoOperation } from './drawingThunks';
import {
  CARD_ID,
  deleteCard,
  FILL,
  getDrawing,
  openDeviceWithCard,
} from './testDoubles/coloringDevice';

let store;
let fileStorage;

async function dispatchRepeatedly(repeatCount, createThunk) {
  for (let index = 0; index < repeatCount; index++) {
    await store.dispatch(createThunk());
  }
}

function addFills(fillCount) {
  return dispatchRepeatedly(fillCount, () => addOperation(CARD_ID, FILL));
}

async function countSavedOperations() {
  return (await readOperations(fileStorage, CARD_ID)).length;
}

beforeEach(async () => {
  const device = await openDeviceWithCard();
  store = device.store;
  fileStorage = device.services.fileStorage;
  store.dispatch(drawingLoaded({ cardId: CARD_ID, operations: [] }));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('undoes at most 30 operations', async () => {
  await addFills(35);

  await dispatchRepeatedly(31, () => undoOperation(CARD_ID));

  expect(await countSavedOperations()).toBe(5);
});

it('writes one line for an operation, however many there are', async () => {
  await addFills(200);

  const [, text] = fileStorage.appendFile.mock.lastCall;
  expect(text.match(/\n/g)).toHaveLength(1);
});

it('saves operations made during a slow save', async () => {
  await Promise.all([addFills(1), addFills(1), addFills(1)]);

  expect(await countSavedOperations()).toBe(3);
});

describe('when the disk is full for two attempts', () => {
  beforeEach(async () => {
    const error = new Error('ENOSPC');
    fileStorage.appendFile
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);
    await addFills(3);
  });

  it('reports the failure until a retry succeeds', async () => {
    await jest.advanceTimersByTimeAsync(3000);
    expect(getDrawing(store).hasSaveFailed).toBe(true);

    await jest.advanceTimersByTimeAsync(3000);
    expect(getDrawing(store).hasSaveFailed).toBe(false);
  });

  it('saves every operation on the third attempt', async () => {
    await jest.advanceTimersByTimeAsync(6000);

    expect(await countSavedOperations()).toBe(3);
  });

  it('stops retrying when the card is deleted', async () => {
    await deleteCard(store);

    await jest.advanceTimersByTimeAsync(9000);

    expect(fileStorage.appendFile).toHaveBeenCalledTimes(1);
  });
});

it('leaves no file when the card is deleted during a save', async () => {
  fileStorage.appendFile.mockImplementationOnce(async (fileName, text) => {
    await deleteCard(store);
    await fileStorage.appendFile(fileName, text);
  });

  await addFills(1);

  expect(await fileStorage.listFileNames()).toEqual([]);
});

it('keeps no drawing for a deleted card', async () => {
  await deleteCard(store);

  await addFills(1);

  expect(store.getState().coloring).toEqual({});
});
