import { deleteAccount, signOut } from '../src/state/account/accountThunks';
import { selectAskBlocker } from '../src/state/ask/askSelectors';
import { consentWithdrawn } from '../src/state/profile/profileSlice';
import { deleteQuestions } from '../src/state/questions/historyThunks';
import { selectQuestionsNewestFirst } from '../src/state/questions/questionsSlice';
import { selectSyncStatus } from '../src/state/sync/syncSlice';
import {
  openDevice,
  openDevicePair,
  queryRows,
  signInOnNewDevice,
  TYPED_QUESTION,
} from './support/device';
import { runBeforeNextCall } from './support/mocks';

function corruptPicture({ services }, cardId) {
  return services.fileStorage.writeFile(`${cardId}.image.jpg`, 'text', 'utf8');
}

describe("a guest's card", () => {
  let device;
  let cardId;

  beforeEach(async () => {
    device = await openDevice();
    cardId = await device.createCard(TYPED_QUESTION);
  });

  it('is uploaded with its media after the server erased its copy', async () => {
    await queryRows('DELETE FROM cards WHERE id = $1', [cardId]);

    const newDevice = await signInOnNewDevice(await device.signUp());

    expect(await newDevice.listFileNames()).toEqual([
      `${cardId}.audio.mp3`,
      `${cardId}.image.jpg`,
    ]);
  });

  it('is uploaded although the server refuses a newer card', async () => {
    await corruptPicture(device, await device.createCard());

    const newDevice = await signInOnNewDevice(await device.signUp());

    expect(newDevice.listCardIds()).toEqual([cardId]);
  });

  it('is uploaded once although the response is lost', async () => {
    device.proxy.loseResponses('POST /cards');

    const login = await device.signUp();
    await device.syncEverything();

    expect(device.proxy.countRequests('POST /cards')).toBe(1);
    expect((await signInOnNewDevice(login)).listCardIds()).toEqual([cardId]);
  });

  it('is uploaded after a lost connection returns', async () => {
    const { fileStorage, network } = device.services;
    runBeforeNextCall(fileStorage.readFile, () => network.setOnline(false));
    const newDevice = await signInOnNewDevice(await device.signUp());
    expect(newDevice.listCardIds()).toEqual([]);

    network.setOnline(true);
    await device.syncEverything();
    await newDevice.syncEverything();

    expect(newDevice.listCardIds()).toEqual([cardId]);
  });

  it('shows the backup as failed when the server refuses it', async () => {
    await corruptPicture(device, cardId);

    await device.signUp();

    expect(device.readState(selectSyncStatus)).toBe('failed');
  });
});

describe("an account's card", () => {
  let phone;
  let tablet;
  let login;
  let cardId;

  beforeEach(async () => {
    ({ phone, tablet, login } = await openDevicePair());
    cardId = await phone.createCard();
    await tablet.syncEverything();
  });

  it('disappears everywhere after an offline deletion and never returns', async () => {
    phone.services.network.setOnline(false);
    await phone.deleteCard(cardId);

    await phone.relaunchApp();
    await phone.syncEverything();
    await tablet.syncEverything();

    const newDevice = await signInOnNewDevice(login);
    expect(
      [phone, tablet, newDevice].map(device => device.listCardIds()),
    ).toEqual([[], [], []]);
  });

  it("has its deletion wait for the owner's token", async () => {
    await phone.dispatch(signOut());
    await phone.signUp();
    await phone.deleteCard(cardId);
    await phone.syncEverything();
    await tablet.syncEverything();
    expect(tablet.listCardIds()).toEqual([cardId]);

    await phone.dispatch(signOut());
    await phone.signIn(login);
    await tablet.syncEverything();

    expect(tablet.listCardIds()).toEqual([]);
  });

  it('is deleted on the server after consent was withdrawn', async () => {
    phone.dispatch(consentWithdrawn());

    await phone.deleteCard(cardId);
    await phone.syncEverything();
    await tablet.syncEverything();

    expect(tablet.listCardIds()).toEqual([]);
  });

  it('stays on the device after sign-out', async () => {
    await phone.dispatch(signOut());
    await phone.syncEverything();

    expect(phone.listCardIds()).toEqual([cardId]);
  });

  it('is not uploaded to another account', async () => {
    await phone.dispatch(signOut());

    await phone.signUp();

    expect(phone.proxy.countRequests('POST /cards')).toBe(0);
  });

  it('moves to a new account after its account was deleted', async () => {
    await phone.dispatch(deleteAccount(login));

    const newLogin = await phone.signUp();

    expect((await signInOnNewDevice(newLogin)).listCardIds()).toEqual([cardId]);
  });

  it('stays on the device when the server merely lacks it', async () => {
    await queryRows('DELETE FROM cards WHERE id = $1', [cardId]);

    await phone.syncEverything();

    expect(phone.listCardIds()).toEqual([cardId]);
  });

  it('stays on the device when the token expires', async () => {
    await queryRows('DELETE FROM sessions');

    await phone.syncEverything();

    expect(phone.readState(selectAskBlocker, Date.now())).toBe('invalid_token');
    expect(phone.listCardIds()).toEqual([cardId]);
  });
});

it('sends no request after consent is withdrawn', async () => {
  const { phone, tablet } = await openDevicePair();
  await tablet.createCard();
  phone.dispatch(consentWithdrawn());
  phone.proxy.routes.length = 0;

  await phone.askQuestion();
  await phone.relaunchApp();
  await phone.syncEverything();

  expect(phone.proxy.routes).toEqual([]);
});

it('resumes an interrupted card download without duplicates', async () => {
  const { phone, tablet } = await openDevicePair();
  const cardId = await phone.createCard();
  tablet.proxy.loseResponses('GET /cards');
  await tablet.syncEverything();
  tablet.proxy.deliverResponses();

  await tablet.syncEverything();

  expect(tablet.listCardIds()).toEqual([cardId]);
});

it('deletes the unseen card of a question that was deleted as failed', async () => {
  const { phone, tablet } = await openDevicePair();
  await phone.askAndLoseResponse();
  const [question] = phone.readState(selectQuestionsNewestFirst);

  await phone.dispatch(deleteQuestions([question.id]));
  await phone.syncEverything();
  await tablet.syncEverything();

  expect([phone.listCardIds(), tablet.listCardIds()]).toEqual([[], []]);
});

describe('a deleted card', () => {
  let device;
  let cardId;

  beforeEach(async () => {
    device = await openDevice();
    await device.signUp();
    cardId = await device.createCard(TYPED_QUESTION);
    await device.deleteCard(cardId);
    await device.syncEverything();
  });

  it('leaves neither text nor files on the device', async () => {
    const { keyValueStorage } = device.services;

    const values = await keyValueStorage.getMany(
      await keyValueStorage.getAllKeys(),
    );

    expect(JSON.stringify(values)).not.toMatch(/magnets|sample/i);
    expect(await device.listFileNames()).toEqual([]);
  });

  it('leaves neither text nor media in the database', async () => {
    const rows = await queryRows(
      'SELECT id FROM cards WHERE id = $1 UNION SELECT id FROM media WHERE card_id = $1',
      [cardId],
    );

    expect(rows).toEqual([]);
  });
});
