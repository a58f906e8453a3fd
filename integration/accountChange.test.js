import { selectIsGuest } from '../src/state/account/accountSlice';
import {
  deleteAccount,
  signOut,
  signUp,
} from '../src/state/account/accountThunks';
import { selectSessionToken } from '../src/state/account/sessionSlice';
import { unlockWithAccount } from '../src/state/pin/pinThunks';
import { consentWithdrawn } from '../src/state/profile/profileSlice';
import { selectSyncStatus } from '../src/state/sync/syncSlice';
import { syncWithServer } from '../src/state/sync/syncThunks';
import { createLogin } from '../test/app/testData';
import {
  openDevice,
  openDevicePair,
  queryRows,
  signInOnNewDevice,
  TYPED_QUESTION,
} from './support/device';
import { runBeforeNextCall } from './support/mocks';

let device;

async function switchToNewAccount(login) {
  await device.dispatch(signOut());
  await device.dispatch(signUp(login));
}

async function getTokenStatusCode(token) {
  const response = await fetch(`${process.env.API_BASE_URL}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.status;
}

beforeEach(async () => {
  device = await openDevice();
});

describe('a question', () => {
  beforeEach(() => device.signUp());

  it('enters no other account that signs in while it is being stored', async () => {
    const otherLogin = createLogin();
    runBeforeNextCall(device.services.keyValueStorage.setMany, () =>
      switchToNewAccount(otherLogin),
    );

    await device.askQuestion();

    expect((await signInOnNewDevice(otherLogin)).listCardIds()).toEqual([]);
  });

  it('enters no other account that signs in while it is being answered', async () => {
    const otherLogin = createLogin();
    device.proxy.runBeforeResponse('POST /ask', () =>
      switchToNewAccount(otherLogin),
    );

    await device.askQuestion();
    await device.syncEverything();

    expect((await signInOnNewDevice(otherLogin)).listCardIds()).toEqual([]);
  });

  it("is not sent as a guest's when the token expires meanwhile", async () => {
    await queryRows('DELETE FROM sessions');
    runBeforeNextCall(device.services.keyValueStorage.setMany, () =>
      device.dispatch(syncWithServer()),
    );

    const { errorCode } = await device.askQuestion();

    expect(errorCode).toBe('invalid_token');
  });
});

it('keeps a deletion queued when the account changes during its sync', async () => {
  const login = await device.signUp();
  const cardIds = [await device.createCard(), await device.createCard()];
  device.services.network.setOnline(false);
  await Promise.all(cardIds.map(cardId => device.deleteCard(cardId)));
  runBeforeNextCall(device.services.keyValueStorage.setMany, () =>
    switchToNewAccount(createLogin()),
  );
  device.services.network.setOnline(true);
  await device.syncEverything();

  // Without consent, only the queue can reach the server.
  device.dispatch(consentWithdrawn());
  await device.dispatch(signOut());
  await device.signIn(login);

  expect((await signInOnNewDevice(login)).listCardIds()).toEqual([]);
});

describe('a card that reached an account just before sign-out', () => {
  let cardId;
  let firstLogin;

  beforeEach(async () => {
    cardId = await device.createCard();
    device.proxy.runBeforeResponse('POST /cards', () =>
      device.dispatch(signOut()),
    );
    firstLogin = await device.signUp();
    await device.signUp();
  });

  it("does not fail the next account's backup", () => {
    expect(device.readState(selectSyncStatus)).toBe('succeeded');
  });

  it('is not uploaded again at each sync', async () => {
    device.proxy.routes.length = 0;

    await device.syncEverything();

    expect(device.proxy.countRequests('POST /cards')).toBe(0);
  });

  it('moves to a new account after the first was deleted', async () => {
    await device.dispatch(signOut());
    await device.signIn(firstLogin);
    await device.dispatch(deleteAccount(firstLogin));

    const newLogin = await device.signUp();

    expect((await signInOnNewDevice(newLogin)).listCardIds()).toEqual([cardId]);
  });
});

it('resumes a media download that a sign-out interrupted', async () => {
  const { phone, tablet, login } = await openDevicePair();
  await phone.createCard(TYPED_QUESTION);
  runBeforeNextCall(tablet.services.fileStorage.downloadFile, () =>
    tablet.dispatch(signOut()),
  );
  await tablet.syncEverything();

  await tablet.signIn(login);

  expect(await tablet.listFileNames()).toEqual(await phone.listFileNames());
});

it('downloads the media of a card that another device moved to a new account', async () => {
  const { phone, tablet, login } = await openDevicePair();
  const cardId = await phone.createCard();
  await tablet.dispatch(syncWithServer());
  await phone.dispatch(deleteAccount(login));

  await tablet.signIn(await phone.signUp());

  expect(await tablet.listFileNames()).toEqual([
    `${cardId}.audio.mp3`,
    `${cardId}.image.jpg`,
  ]);
});

it('completes an account deletion whose response follows the 401 of a sync', async () => {
  const login = await device.signUp();
  device.proxy.runBeforeResponse('DELETE /account', () =>
    device.syncEverything(),
  );

  await device.dispatch(deleteAccount(login));

  expect(device.readState(selectIsGuest)).toBe(true);
});

describe('the session token', () => {
  let login;
  let token;

  beforeEach(async () => {
    login = await device.signUp();
    token = device.readState(selectSessionToken);
  });

  it('is revoked by a sign-out without consent', async () => {
    device.dispatch(consentWithdrawn());

    await device.dispatch(signOut());
    await device.syncEverything();

    expect(await getTokenStatusCode(token)).toBe(401);
  });

  it('is revoked at the launch after an offline sign-out', async () => {
    device.services.network.setOnline(false);
    await device.dispatch(signOut());
    expect(await getTokenStatusCode(token)).toBe(200);

    await device.relaunchApp();
    await device.syncEverything();

    expect(await getTokenStatusCode(token)).toBe(401);
  });

  it('is not sent again once the server has refused it', async () => {
    await queryRows('DELETE FROM sessions');

    await device.dispatch(signOut());
    await device.syncEverything();

    expect(device.proxy.countRequests('POST /auth/sign-out')).toBe(1);
  });

  it('is revoked when Forgot PIN replaces it', async () => {
    await device.dispatch(unlockWithAccount(login));
    await device.syncEverything();

    expect(await getTokenStatusCode(token)).toBe(401);
  });
});
