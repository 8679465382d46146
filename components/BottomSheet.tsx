// A modal sheet that stays above the keyboard. The backdrop, a downward drag and Android's back close it.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** Fills the screen and leaves scrolling to the content, for a long list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function BottomSheet({ isVisible, onClose, title, isFullHeight = false, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { marginTop: insets.top + 32 }]}>
          <SheetPanel title={title} isFullHeight={isFullHeight} onClose={onClose}>
            {isFullHeight ? (
              <View className="flex-1 gap-3 px-4">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
                {children}
              </ScrollView>
            )}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
