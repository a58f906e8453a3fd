import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { signIn, signUp } from '../../src/state/account/accountThunks';
import { selectAsk } from '../../src/state/ask/askSlice';
import { askQuestion } from '../../src/state/ask/askThunks';
import {
  selectCardById,
  selectCardsNewestFirst,
} from '../../src/state/cards/cardsSlice';
import { subscribeToDevice } from '../../src/state/device/deviceThunks';
import { downloadPendingMedia } from '../../src/state/media/mediaThunks';
import { completeOnboarding } from '../../src/state/profile/profileThunks';
import { deleteQuestions } from '../../src/state/questions/historyThunks';
import { openStore } from '../../src/state/store';
import { syncWithServer } from '../../src/state/sync/syncThunks';
import { waitForDelay } from '../../src/utils/timers';
import { createLogin } from '../../test/app/testData';
import { flushSettings, ONBOARDING_VALUES } from '../../test/app/testStore';
import { createFakeServices } from '../../test/fakeServices';
import { createFakeAiClient } from '../../test/server/clients';
import { queryDatabase } from '../../test/server/database';
import { startProxy } from './proxy';

export const CATALOG_QUESTION = 'Why is the sky blue?';
export const TYPED_QUESTION = 'How do magnets work?';
export const fakeAi = createFakeAiClient(process.env.FAKE_AI_URL);

const POLL_INTERVAL_MS = 10;

const openDevices = [];

export function queryRows(sql, values) {
  return queryDatabase(process.env.DATABASE_URL, sql, values);
}

/** The app's store with fake services, connected to the real server. */
class Device {
  constructor(services, proxy) {
    this.services = services;
    this.proxy = proxy;
  }

  async launchApp() {
    this.store = await openStore({
      services: this.services,
      apiBaseUrl: this.proxy.baseUrl,
    });
    this.unsubscribeFromDevice = this.dispatch(subscribeToDevice());
  }

  async stopApp() {
    this.services.network.setOnline(false);
    this.unsubscribeFromDevice();
    await this.syncEverything();
    await flushSettings(this.store);
  }

  async relaunchApp() {
    await this.stopApp();
    this.services.network.setOnline(true);
    await this.launchApp();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  readState(selector, ...parameters) {
    return selector(this.store.getState(), ...parameters);
  }

  listCardIds() {
    return this.readState(selectCardsNewestFirst).map(card => card.id);
  }

  async listFileNames() {
    return (await this.services.fileStorage.listFileNames()).sort();
  }

  async syncEverything() {
    await this.dispatch(syncWithServer());
    await this.dispatch(downloadPendingMedia());
  }

  /** Resolves with the ask slice, which has cardId or errorCode. */
  async askQuestion(text = CATALOG_QUESTION) {
    await this.dispatch(askQuestion(text));
    return this.readState(selectAsk);
  }

  async waitForAskResult() {
    while (this.readState(selectAsk).isGeneratingCard) {
      await waitForDelay(POLL_INTERVAL_MS);
    }
  }

  async askAndLoseResponse(text) {
    this.proxy.loseResponses('POST /ask');
    expect((await this.askQuestion(text)).errorCode).toBe('unreachable');
    this.proxy.deliverResponses();
  }

  /** Resolves with the id of a new card whose media is on the device. */
  async createCard(text) {
    const { cardId } = await this.askQuestion(text);
    await this.syncEverything();
    return cardId;
  }

  deleteCard(cardId) {
    const { questionId } = this.readState(selectCardById, cardId);
    return this.dispatch(deleteQuestions([questionId]));
  }

  async signUp(login = createLogin()) {
    await this.dispatch(signUp(login));
    await this.syncEverything();
    return login;
  }

  async signIn(login) {
    await this.dispatch(signIn(login));
    await this.syncEverything();
  }
}

export async function openDevice() {
  const services = createFakeServices();
  services.billing = createFakeBilling({ storage: services.keyValueStorage });
  const proxy = await startProxy(process.env.API_BASE_URL);
  services.network.subscribeToConnectivity(proxy.setReachable);
  const device = new Device(services, proxy);
  openDevices.push(device);
  await device.launchApp();
  await device.dispatch(completeOnboarding(ONBOARDING_VALUES));
  await device.syncEverything();
  return device;
}

export async function signInOnNewDevice(login) {
  const device = await openDevice();
  await device.signIn(login);
  return device;
}

/** Two devices that are signed in to one new account. */
export async function openDevicePair() {
  const [phone, tablet] = await Promise.all([openDevice(), openDevice()]);
  const login = await phone.signUp();
  await tablet.signIn(login);
  return { phone, tablet, login };
}

afterEach(async () => {
  for (const device of openDevices.splice(0)) {
    await device.stopApp();
    device.proxy.closeProxy();
  }
});
