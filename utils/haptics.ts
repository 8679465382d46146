// Haptic feedback for the few moments that have it.
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** For a payment that succeeded and a lesson that was completed. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

/** For a message that was sent. */
export function playTapHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
