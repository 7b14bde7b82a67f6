/** `isRefused` is the permission's state at launch, and `grantsPermission` is the answer to a request. */
export function createFakePush({ isRefused = false, grantsPermission = !isRefused } = {}) {
  const listeners = new Set();
  const isPermissionRefused = jest.fn(async () => isRefused);

  return {
    isPermissionRefused,
    requestPermission: jest.fn(async () => {
      isPermissionRefused.mockResolvedValue(!grantsPermission);
      return grantsPermission;
    }),
    getToken: async () => 'push-token',
    deleteToken: jest.fn(),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    countListeners: () => listeners.size,
    emitMessage: message => listeners.forEach(listener => listener(message)),
  };
}
