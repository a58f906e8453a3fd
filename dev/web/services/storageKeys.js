/** localStorage key of the JSON array of `{ id, timestamp, title, body }`. */
export const SCHEDULED_NOTIFICATIONS_KEY = 'preview.scheduledNotifications';

/** localStorage key: 'granted', 'denied', or unset, which a request grants. */
export const NOTIFICATION_PERMISSION_KEY = 'preview.notificationPermission';

/** Prefix of the localStorage keys that replace the keychain, unencrypted. */
export const SECURE_STORAGE_KEY_PREFIX = 'preview.secureStorage.';
