// Push notifications: the permission, the device's token and taps.
import * as Notifications from 'expo-notifications';

import type { NotificationData } from '../api/generated';

export interface NotificationService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether the user allowed notifications. */
  requestPermission: () => Promise<boolean>;
  /** Needs the network. */
  getPushToken: () => Promise<string>;
  /** Calls `listener` for each tap, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (data: Partial<NotificationData>) => void) => () => void;
  /** Removes the app's notifications from the phone's tray. */
  dismissAll: () => Promise<void>;
}

/** The server names this channel in every push. Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Ensigo',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async getPushToken() {
      await createAndroidChannel();
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        // Otherwise the next subscriber, after a new sign-in, would get this tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
