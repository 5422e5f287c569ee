import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '@/platform/Notifications';

const CHANNEL_ID = 'build-results';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Finished archives',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNotifications(): Notifications {
  let lastTappedId: string | null = null;

  ExpoNotifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await createChannel();
      const permission = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return permission.granted;
    },

    async showNotification({ title, body, archiveId }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { archiveId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    addTapListener(listener) {
      function reportTap({ notification }: ExpoNotifications.NotificationResponse) {
        const { identifier, content } = notification.request;
        ExpoNotifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        if (identifier === lastTappedId) return;
        lastTappedId = identifier;
        const archiveId = content.data?.archiveId;
        if (typeof archiveId === 'string') listener(archiveId);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
