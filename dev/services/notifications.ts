// A browser has no Expo push token, so the preview acts as a phone whose user denies notifications.
// Important messages then go to the fake SMS sender.
import type { NotificationService } from '../../services/notifications';

export function createBrowserNotificationService(): NotificationService {
  return {
    hasPermission: async () => false,
    requestPermission: async () => false,
    getPushToken: () => Promise.reject(new Error('the preview has no push token')),
    subscribeToTaps: () => () => {},
    dismissAll: async () => {},
  };
}
