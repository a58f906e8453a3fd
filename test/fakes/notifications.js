export function createFakeNotifications() {
  let isPermissionGranted = true;

  const notifications = {
    scheduledNotifications: [],
    requestPermission: jest.fn(async () => isPermissionGranted),
    hasPermission: jest.fn(async () => isPermissionGranted),
    replaceScheduledNotifications: jest.fn(async scheduledNotifications => {
      notifications.scheduledNotifications = scheduledNotifications;
    }),
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
  return notifications;
}
