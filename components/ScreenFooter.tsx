// The white bar at the bottom of a screen that holds its main button.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="gap-2 border-t border-outline bg-surface px-4 pt-3"
      style={{ paddingBottom: 12 + (isAboveTabBar ? 0 : insets.bottom) }}
    >
      {children}
    </View>
  );
}
