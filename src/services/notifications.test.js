import { createNotifeeModule } from './testDoubles/notifee';
import { PLATFORMS } from './testDoubles/platform';

jest.useFakeTimers({ now: 1_000_000 });

let notifications;
let system;

// notifee reads Platform.OS when it is imported, so each test loads it anew.
function loadNotifications(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const notifeeModule = createNotifeeModule();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = notifeeModule.nativeModule;
  system = notifeeModule.system;
  notifications = require('./notifications').createNotifications();
}

function scheduleReminders(...reminders) {
  return notifications.replaceScheduledNotifications(
    reminders.map(reminder => ({
      timestamp: 2_000_000,
      title: 'Wonderpip',
      body: 'What are you wondering?',
      ...reminder,
    })),
    'Erinnerungen',
  );
}

function getScheduledIds() {
  return [...system.scheduledById.keys()];
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => loadNotifications(platform));

  it.each([true, false])(
    'returns %s as the answer to a permission request',
    async isGranted => {
      system.grantsRequest = isGranted;

      expect(await notifications.requestPermission()).toBe(isGranted);
    },
  );

  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'maps authorizationStatus %i to %s',
    async (authorizationStatus, expected) => {
      system.authorizationStatus = authorizationStatus;

      expect(await notifications.hasPermission()).toBe(expected);
    },
  );

  it('schedules the text at the timestamp', async () => {
    await scheduleReminders({ id: 'a' });

    expect(system.scheduledById.get('a')).toMatchObject({
      notification: { title: 'Wonderpip', body: 'What are you wondering?' },
      trigger: { timestamp: 2_000_000, repeatFrequency: -1 },
    });
  });

  it('replaces the previous schedule', async () => {
    await scheduleReminders({ id: 'a' }, { id: 'b' });

    await scheduleReminders({ id: 'b' }, { id: 'c' });

    expect(getScheduledIds()).toEqual(['b', 'c']);
  });

  it('applies the last of two concurrent schedules', async () => {
    await Promise.all([
      scheduleReminders({ id: 'a' }, { id: 'b' }),
      scheduleReminders(),
    ]);

    expect(getScheduledIds()).toEqual([]);
  });

  it('skips a timestamp that has just passed', async () => {
    await scheduleReminders({ id: 'a', timestamp: 1_000_000 }, { id: 'b' });

    expect(getScheduledIds()).toEqual(['b']);
  });
});

describe('only on android', () => {
  beforeEach(() => loadNotifications('android'));

  it('treats a blocked channel as a denied permission', async () => {
    system.isChannelBlocked = true;

    expect(await notifications.requestPermission()).toBe(false);
  });

  it('creates a silent channel with the translated name', async () => {
    const { AndroidImportance } = require('@notifee/react-native');

    await scheduleReminders({ id: 'a' });

    expect(system.channel).toMatchObject({
      name: 'Erinnerungen',
      importance: AndroidImportance.LOW,
      vibration: false,
    });
  });

  it('uses an inexact alarm that fires while the device is idle', async () => {
    const { AlarmType } = require('@notifee/react-native');

    await scheduleReminders({ id: 'a' });

    expect(system.scheduledById.get('a').trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('opens the app on a tap', async () => {
    await scheduleReminders({ id: 'a' });

    expect(
      system.scheduledById.get('a').notification.android.pressAction,
    ).toEqual({ id: 'default', launchActivity: 'default' });
  });
});
