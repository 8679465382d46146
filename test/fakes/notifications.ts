// A NotificationService that a test controls.
import type { NotificationData } from '../../api/generated';

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[test]';

export function createFakeNotificationService() {
  const listeners = new Set<(data: Partial<NotificationData>) => void>();
  const service = {
    isGranted: false,
    /** How the user answers the permission prompt. */
    isPromptAccepted: false,
    promptCount: 0,
    /** The number of notifications in the tray. */
    presentedCount: 0,

    hasPermission: async () => service.isGranted,
    async requestPermission() {
      service.promptCount += 1;
      service.isGranted = service.isPromptAccepted;
      return service.isGranted;
    },
    getPushToken: async () => FAKE_PUSH_TOKEN,
    subscribeToTaps(listener: (data: Partial<NotificationData>) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    dismissAll: async () => void (service.presentedCount = 0),
    tapNotification: (data: Partial<NotificationData>) => listeners.forEach((listener) => listener(data)),
  };
  return service;
}
