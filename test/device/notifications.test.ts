import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '@/device/createNotifications';

let mockSystem;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.add(channelId),
  getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
  requestPermissionsAsync: async () => mockSystem.requestPermission(),
  scheduleNotificationAsync: async (request) => mockSystem.showNotification(request),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

class NotificationSystem {
  channelIds = new Set();
  listeners = new Set<(response) => void>();
  isGranted = false;
  acceptsPrompt = true;
  visibleContent = null;
  lastResponse = null;

  requestPermission() {
    if (Platform.OS === 'ios' || this.channelIds.size > 0) this.isGranted = this.acceptsPrompt;
    return { granted: this.isGranted };
  }

  showNotification({ content, trigger }) {
    if (Platform.OS === 'android' && !this.channelIds.has(trigger.channelId)) return;
    this.visibleContent = content;
  }

  tapNotification() {
    const request = { identifier: 'notification-1', content: this.visibleContent };
    const response = { notification: { request } };
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }
}

const NOTIFICATION = { title: 'Archive ready: Trip.zip', body: '3 files', archiveId: 'archive-1' };

let notifications;

beforeEach(() => {
  mockSystem = new NotificationSystem();
  notifications = createNotifications();
});

it.each([true, false])('resolves requestPermission to the answer %s', async (acceptsPrompt) => {
  mockSystem.acceptsPrompt = acceptsPrompt;

  expect(await notifications.requestPermission()).toBe(acceptsPrompt);
});

it.each([true, false])('reads the permission %s without a prompt', async (isGranted) => {
  mockSystem.isGranted = isGranted;

  expect(await notifications.hasPermission()).toBe(isGranted);
});

it('shows a notification without an earlier permission request', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(mockSystem.visibleContent).toMatchObject({ title: NOTIFICATION.title, body: '3 files' });
});

describe('addTapListener', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await notifications.showNotification(NOTIFICATION);
  });

  it('reports the archive of a tapped notification', () => {
    notifications.addTapListener(listener);

    mockSystem.tapNotification();

    expect(listener.mock.calls).toEqual([['archive-1']]);
  });

  it('consumes the tap that launched the app', () => {
    mockSystem.tapNotification();

    notifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['archive-1']]);
    expect(ExpoNotifications.getLastNotificationResponse()).toBeNull();
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    mockSystem.tapNotification();
    notifications.addTapListener(listener);

    mockSystem.tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = notifications.addTapListener(listener);
    unsubscribe();

    mockSystem.tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
