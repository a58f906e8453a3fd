import { openTestStore } from '../../../test/app/testStore';
import { appForegrounded } from '../device/deviceSlice';
import { languageChanged, selectProfile } from '../profile/profileSlice';
import { selectIsReminderPermissionDenied } from './remindersSlice';
import { toggleReminders } from './reminderThunks';

const MONDAY_MORNING = new Date(2027, 2, 1, 9);
const THURSDAY_MORNING = new Date(2027, 2, 4, 9);

let store;
let notifications;

async function runActionListeners(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  const device = await openTestStore();
  store = device.store;
  notifications = device.services.notifications;
});

it('neither asks for permission nor schedules by default', async () => {
  await runActionListeners(appForegrounded());

  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(notifications.scheduledNotifications).toEqual([]);
});

it('schedules two reminders a week for four weeks', async () => {
  await store.dispatch(toggleReminders(true));

  expect(notifications.scheduledNotifications).toHaveLength(8);
});

it('cancels every reminder when switched off', async () => {
  await store.dispatch(toggleReminders(true));

  await store.dispatch(toggleReminders(false));

  expect(notifications.scheduledNotifications).toEqual([]);
});

it('adds none by switching off and on after one was sent', async () => {
  await store.dispatch(toggleReminders(true));
  jest.setSystemTime(THURSDAY_MORNING);

  await store.dispatch(toggleReminders(false));
  await store.dispatch(toggleReminders(true));

  expect(notifications.scheduledNotifications.slice(0, 2)).toMatchObject([
    { id: '2027-03-06' },
    { id: '2027-03-10' },
  ]);
});

it('rewrites the reminders after a language change', async () => {
  await store.dispatch(toggleReminders(true));

  await runActionListeners(languageChanged('de'));

  expect(notifications.scheduledNotifications[0]).toMatchObject({
    title: 'Möchtest du etwas wissen?',
    body: 'Schau dich mal um. Vielleicht findest du eine Frage!',
  });
});

it('turns off with a note when the permission is revoked later', async () => {
  await store.dispatch(toggleReminders(true));
  notifications.setPermission(false);

  await runActionListeners(appForegrounded());

  expect(selectProfile(store.getState()).remindersEnabled).toBe(false);
  expect(selectIsReminderPermissionDenied(store.getState())).toBe(true);
});
