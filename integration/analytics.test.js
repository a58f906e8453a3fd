import { selectAnalyticsBatch } from '../src/state/analytics/analyticsSlice';
import { recordEvent } from '../src/state/analytics/analyticsThunks';
import {
  consentWithdrawn,
  statsToggled,
} from '../src/state/profile/profileSlice';
import { selectSyncStatus } from '../src/state/sync/syncSlice';
import { openDevice, queryRows } from './support/device';

const EMPTY_BATCH = { events: [], crashReports: [] };

let device;

beforeEach(async () => {
  await queryRows('TRUNCATE event_counts, crash_reports');
  device = await openDevice();
});

it('neither queues nor sends anything by default', async () => {
  await device.services.crashHandler.emitError(new TypeError('crash'));

  await device.createCard();

  expect(device.readState(selectAnalyticsBatch)).toEqual(EMPTY_BATCH);
  expect(device.proxy.routes).not.toContain('POST /events');
});

it.each([statsToggled(false), consentWithdrawn()])(
  'discards the queue on $type',
  action => {
    device.dispatch(statsToggled(true));
    device.dispatch(recordEvent('card_opened'));

    device.dispatch(action);

    expect(device.readState(selectAnalyticsBatch)).toEqual(EMPTY_BATCH);
  },
);

it('counts an event once on the server', async () => {
  device.dispatch(statsToggled(true));

  await device.createCard();
  await device.syncEverything();

  expect(
    await queryRows('SELECT event_name, event_count::int FROM event_counts'),
  ).toEqual([{ event_name: 'card_created', event_count: 1 }]);
});

it('sends a crash without its message at the next launch', async () => {
  device.dispatch(statsToggled(true));
  await device.services.crashHandler.emitError(new RangeError('Mia asked why'));

  await device.relaunchApp();
  await device.syncEverything();

  const rows = await queryRows('SELECT * FROM crash_reports');
  expect(rows).toMatchObject([{ error_name: 'RangeError' }]);
  expect(JSON.stringify(rows)).not.toContain('Mia');
});

it('does not show a failed statistics request as a failed backup', async () => {
  await device.signUp();
  device.dispatch(statsToggled(true));
  device.proxy.loseResponses('POST /events');

  await device.createCard();

  expect(device.readState(selectSyncStatus)).toBe('succeeded');
});
