import fc from 'fast-check';
import { purchasePlan } from '../src/state/subscription/billingThunks';
import { syncWithServer } from '../src/state/sync/syncThunks';
import { openDevicePair } from './support/device';

// expectedCardIds is the model: every card that was received and not deleted.
const OPERATIONS = {
  async askQuestion(device, expectedCardIds) {
    const { cardId, errorCode } = await device.askQuestion();
    if (errorCode !== 'offline') {
      expectedCardIds.add(cardId);
    }
  },
  async retryLostQuestion(device, expectedCardIds) {
    device.services.network.setOnline(true);
    await device.askAndLoseResponse();
    await OPERATIONS.askQuestion(device, expectedCardIds);
  },
  async deleteOldestCard(device, expectedCardIds) {
    const cardId = device.listCardIds().at(-1);
    if (cardId) {
      await device.deleteCard(cardId);
      expectedCardIds.delete(cardId);
    }
  },
  goOffline: device => device.services.network.setOnline(false),
  goOnline: device => device.services.network.setOnline(true),
  completeSync: device => device.dispatch(syncWithServer()),
  startSync(device) {
    device.dispatch(syncWithServer());
  },
  relaunchApp: device => device.relaunchApp(),
};

const stepsArbitrary = fc.array(
  fc.record({
    deviceName: fc.constantFrom('phone', 'tablet'),
    operationName: fc.constantFrom('askQuestion', ...Object.keys(OPERATIONS)),
  }),
  { minLength: 10, maxLength: 30 },
);

it('converges two devices under any order of ask, delete, go offline and sync', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const devices = await openDevicePair();
    const { phone, tablet } = devices;
    await phone.dispatch(purchasePlan('yearly'));
    await tablet.syncEverything();
    const expectedCardIds = new Set();

    for (const { deviceName, operationName } of steps) {
      await OPERATIONS[operationName](devices[deviceName], expectedCardIds);
    }
    for (const device of [phone, tablet, phone]) {
      device.services.network.setOnline(true);
      await device.syncEverything();
    }

    const cardIds = [...expectedCardIds].sort();
    const fileNames = cardIds.flatMap(id => [
      `${id}.audio.mp3`,
      `${id}.image.jpg`,
    ]);
    for (const device of [phone, tablet]) {
      expect(device.listCardIds().sort()).toEqual(cardIds);
      expect(await device.listFileNames()).toEqual(fileNames);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });
}, 240_000);
