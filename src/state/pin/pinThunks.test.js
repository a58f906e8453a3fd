import { openTestStore, PIN, relaunchStore } from '../../../test/app/testStore';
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

function openEndlessDialog() {
  store.dispatch(runSystemDialog(() => new Promise(() => {})));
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

it('counts wrong PINs across a relaunch', async () => {
  await enterWrongPins(store, 4);
  const relaunchedStore = await relaunchStore(device);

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

it("stays unlocked when the app's own dialog backgrounds it", async () => {
  await store.dispatch(unlockWithPin(PIN));
  openEndlessDialog();

  store.dispatch(appBackgrounded());

  expect(selectIsParentAreaUnlocked(store.getState())).toBe(true);
});

it('locks on return when a dialog was left open for two minutes', async () => {
  await store.dispatch(unlockWithPin(PIN));
  openEndlessDialog();
  store.dispatch(appBackgrounded());

  await jest.advanceTimersByTimeAsync(120_000);
  store.dispatch(appForegrounded());

  expect(selectIsParentAreaUnlocked(store.getState())).toBe(false);
});
