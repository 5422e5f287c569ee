/** Mocks of the adapters that reach the system's own screens, with the events that they emit. */
export function createSystemMocks() {
  const foregroundListeners = new Set();
  const tapListeners = new Set();
  const state = {
    isInForeground: true,
    backgroundLeaseCount: 0,
    wakeLockCount: 0,
    dropTargetProps: null,
  };

  const createSubscriber = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const createAcquirer = (counterName) => () => {
    state[counterName] += 1;
    return () => {
      state[counterName] -= 1;
    };
  };

  const adapters = {
    appLifecycle: {
      isInForeground: () => state.isInForeground,
      addForegroundListener: createSubscriber(foregroundListeners),
      acquireBackgroundLease: createAcquirer('backgroundLeaseCount'),
      acquireWakeLock: createAcquirer('wakeLockCount'),
      openSystemSettings: jest.fn(async () => {}),
    },
    DropTarget(props) {
      state.dropTargetProps = props;
      return props.children;
    },
    haptics: { playEffect: jest.fn() },
    images: {
      resizePhoto: jest.fn(async () => null),
      getThumbnailUri: jest.fn(async (uri) => uri),
    },
    links: {
      createDeepLink: (path) => `zipfilecompression://${path}`,
      copyToClipboard: jest.fn(async () => {}),
    },
    notifications: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => {}),
      addTapListener: createSubscriber(tapListeners),
    },
    pickers: {
      pickFiles: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      pickDirectory: jest.fn(async () => null),
      requestPhotoAccess: jest.fn(async () => 'full'),
    },
  };

  return {
    adapters,
    state,
    enterBackground() {
      state.isInForeground = false;
    },
    enterForeground() {
      state.isInForeground = true;
      foregroundListeners.forEach((listener) => listener());
    },
    tapNotification(archiveId) {
      tapListeners.forEach((listener) => listener(archiveId));
    },
    removeListeners() {
      foregroundListeners.clear();
      tapListeners.clear();
    },
  };
}
