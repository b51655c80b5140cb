/** Notifications that are allowed and never come. notifyKit.ts stands in a level lower. */
export function createTestNotifications() {
  const done = async () => {};
  return {
    kind: 'notifications',
    isAllowed: async () => true,
    askPermission: done,
    openSystemSettings: done,
    setPending: done,
    clearShown: done,
  };
}
