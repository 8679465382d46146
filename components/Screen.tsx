// The frame of a screen: background, safe areas, a header, the content and a pinned footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** False where a picture extends under the status bar. */
  hasTopInset?: boolean;
  /** False where the content pads the bottom itself, as with its own ScreenFooter. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, hasTopInset = true, hasBottomInset = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasBottomInset && !footer && !isAboveTabBar ? insets.bottom : 0;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: hasTopInset ? insets.top : 0, paddingBottom }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
