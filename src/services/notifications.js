import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';

const CHANNEL_ID = 'reminders';

const PRESENTATION_OPTIONS = {
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: '#028BD3',
    // Without a pressAction, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  ios: {
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    },
  },
};

async function canDisplayNotifications({ authorizationStatus }) {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function requestPermission() {
  return canDisplayNotifications(
    await notifee.requestPermission({
      alert: true,
      badge: false,
      carPlay: false,
      sound: false,
    }),
  );
}

async function hasPermission() {
  return canDisplayNotifications(await notifee.getNotificationSettings());
}

async function scheduleNotification({ id, timestamp, title, body }) {
  // notifee throws for a timestamp that is not in the future.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    { id, title, body, ...PRESENTATION_OPTIONS },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Android may defer the default trigger into the night, and exact alarms need a permission
      // that Google Play reserves for clocks and calendars.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceScheduledNotifications(notifications, channelName) {
  // Scheduling an existing id overwrites it, so only the other ids are canceled.
  const retainedIds = notifications.map(({ id }) => id);
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!retainedIds.includes(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  if (notifications.length === 0) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    lights: false,
    vibration: false,
  });
  for (const notification of notifications) {
    await scheduleNotification(notification);
  }
}

export function createNotifications() {
  const runExclusively = pLimit(1);
  return {
    requestPermission,
    hasPermission,
    replaceScheduledNotifications: (notifications, channelName) =>
      runExclusively(replaceScheduledNotifications, notifications, channelName),
  };
}

/** notifee requires a handler at start-up. It is empty because a tap only opens the app. */
export function registerBackgroundNotificationHandler() {
  notifee.onBackgroundEvent(async () => {});
}
