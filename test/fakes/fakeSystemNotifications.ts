export function createFakeSystemNotifications() {
  const listeners = new Set();
  let postedNotifications = [];

  return {
    saveChannel: jest.fn(async () => {}),
    postNotification: async notification => {
      postedNotifications.push(notification);
    },
    clearNotifications: async () => {
      postedNotifications = [];
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listPosted: () => postedNotifications,
    emitTap: payload => listeners.forEach(listener => listener(payload)),
  };
}
