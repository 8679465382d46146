// Shows the current toast at the top of the screen, clear of the keyboard and the main button.
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../stores/toastStore';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4500;
const TONE_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 flex-row items-center gap-3 rounded-control bg-inverse-surface p-3.5"
      style={{ top: insets.top + 8 }}
    >
      <Icon name={TONE_ICONS[toast.tone]} color="onInverseSurface" />
      <Text color="onInverseSurface" className="flex-1">
        {toast.message}
      </Text>
    </View>
  );
}
