import {
  openOfflineStore,
  openTestStore,
  PIN,
  relaunchStore,
} from '../../../test/app/testStore';
import { appBackgrounded, appForegrounded } from '../device/deviceSlice';
import {
  parentAreaClosed,
  parentAreaOpened,
  selectIsParentAreaUnlocked,
  selectLockoutSecondCount,
} from './parentAreaSlice';
import { runSystemDialog } from './parentAreaThunks';
import { selectIsLockedOut } from './pinSlice';
import { unlockWithPin } from './pinThunks';

let device;
let store;

async function enterWrongPins(targetStore, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await expect(
      targetStore.dispatch(unlockWithPin('0000')),
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  }
}

/** Backgrounds the app, as Android does. Returns closeDialog. */
function openSystemDialog() {
  let resolveDialog;
  const dialogPromise = new Promise(resolve => {
    resolveDialog = resolve;
  });
  const resultPromise = store.dispatch(runSystemDialog(() => dialogPromise));
  store.dispatch(appBackgrounded());

  return function closeDialog() {
    resolveDialog();
    return resultPromise;
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openTestStore();
  store = device.store;
  store.dispatch(parentAreaOpened());
});

it('unlocks with the right PIN after four wrong ones', async () => {
  await enterWrongPins(store, 4);

  await store.dispatch(unlockWithPin(PIN));

  expect(selectIsParentAreaUnlocked(store.getState())).toBe(true);
});

it('refuses the right PIN during the lockout', async () => {
  await enterWrongPins(store, 5);

  await expect(store.dispatch(unlockWithPin(PIN))).rejects.toThrow(
    'locked out',
  );
});

it.each([
  [59_000, true],
  [60_000, false],
])('after %i ms, isLockedOut is %s', async (elapsedMs, expected) => {
  await enterWrongPins(store, 5);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(selectIsLockedOut(store.getState())).toBe(expected);
});

it('does not end the lockout when the device clock jumps ahead', async () => {
  await enterWrongPins(store, 5);

  jest.setSystemTime(Date.now() + 86_400_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectIsLockedOut(store.getState())).toBe(true);
});

it('restarts the lockout in full after a relaunch', async () => {
  await enterWrongPins(store, 5);
  await jest.advanceTimersByTimeAsync(50_000);

  const relaunchedStore = await relaunchStore(device);

  expect(
    selectLockoutSecondCount(relaunchedStore.getState(), performance.now()),
  ).toBe(60);
});

it('counts wrong PINs across a kill', async () => {
  await enterWrongPins(store, 4);
  const relaunchedStore = await openOfflineStore(device.services);

  await enterWrongPins(relaunchedStore, 1);

  expect(selectIsLockedOut(relaunchedStore.getState())).toBe(true);
});

it('stays locked when the keychain cannot be read', async () => {
  device.services.secureStorage.getItem.mockRejectedValue(
    new Error('undecryptable'),
  );

  await expect(store.dispatch(unlockWithPin(PIN))).rejects.toThrow(
    'undecryptable',
  );

  expect(selectIsParentAreaUnlocked(store.getState())).toBe(false);
});

it('stays locked when the check succeeds after the parent has left', async () => {
  const unlockPromise = store.dispatch(unlockWithPin(PIN));

  store.dispatch(parentAreaClosed());
  await unlockPromise;

  expect(selectIsParentAreaUnlocked(store.getState())).toBe(false);
});

describe('with a dialog that the app opened', () => {
  let closeDialog;

  beforeEach(async () => {
    await store.dispatch(unlockWithPin(PIN));
    closeDialog = openSystemDialog();
  });

  it.each([
    [119_000, true],
    [120_000, false],
  ])(
    'after it closes at %i ms, isUnlocked is %s',
    async (elapsedMs, expected) => {
      await jest.advanceTimersByTimeAsync(elapsedMs);

      await closeDialog();
      store.dispatch(appForegrounded());

      expect(selectIsParentAreaUnlocked(store.getState())).toBe(expected);
    },
  );

  it('locks after the device slept, which stops the monotonic clock', () => {
    jest.setSystemTime(Date.now() + 3_600_000);

    store.dispatch(appForegrounded());

    expect(selectIsParentAreaUnlocked(store.getState())).toBe(false);
  });

  it('locks when the app goes to the background afterwards', async () => {
    await closeDialog();
    store.dispatch(appForegrounded());
    await jest.advanceTimersByTimeAsync(500);

    store.dispatch(appBackgrounded());

    expect(selectIsParentAreaUnlocked(store.getState())).toBe(false);
  });
});
