// A Screen whose fields scroll, and whose focused field and footer stay above the keyboard.
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';

// Room for the hint or error below the focused field.
const FIELD_MESSAGE_HEIGHT = 48;

export function FormScreen({ footer, children, ...screenProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps} hasBottomInset={!footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
