import {
  NOTIFICATION_PERMISSION_KEY,
  SCHEDULED_NOTIFICATIONS_KEY,
} from './storageKeys';

async function hasPermission() {
  return localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === 'granted';
}

async function requestPermission() {
  if (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === null) {
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
  }
  return hasPermission();
}

async function replaceScheduledNotifications(scheduledNotifications) {
  localStorage.setItem(
    SCHEDULED_NOTIFICATIONS_KEY,
    JSON.stringify(scheduledNotifications),
  );
}

/** Records the schedule and displays no notification. */
export const notifications = {
  hasPermission,
  requestPermission,
  replaceScheduledNotifications,
};
