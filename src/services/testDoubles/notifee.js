const AUTHORIZED = 1;
const DENIED = 0;

/** Models the native module of notifee 9.1, beneath the library's real validation code. */
export function createNotifeeModule() {
  const system = {
    authorizationStatus: DENIED,
    grantsRequest: true,
    isChannelBlocked: false,
    channel: null,
    scheduledById: new Map(),
  };

  async function getNotificationSettings() {
    return { authorizationStatus: system.authorizationStatus };
  }

  async function cancelTriggerNotification(id) {
    system.scheduledById.delete(id);
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings,
    requestPermission() {
      system.authorizationStatus = system.grantsRequest ? AUTHORIZED : DENIED;
      return getNotificationSettings();
    },
    isChannelBlocked: async () => system.isChannelBlocked,
    async createChannel(channel) {
      system.channel = channel;
    },
    getTriggerNotificationIds: async () => [...system.scheduledById.keys()],
    async createTriggerNotification(notification, trigger) {
      system.scheduledById.set(notification.id, { notification, trigger });
    },
    cancelTriggerNotification,
    // Android's counterpart of cancelTriggerNotification.
    cancelAllNotificationsWithIds: ids =>
      Promise.all(ids.map(cancelTriggerNotification)),
  };
  return { system, nativeModule };
}
