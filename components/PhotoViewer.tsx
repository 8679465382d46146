// Shows one photo over the whole screen, with zoom.
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  /** The viewer is closed while this is null or undefined. */
  url: string | null | undefined;
  onClose: () => void;
}

export function PhotoViewer({ url, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!url) return null;

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black', overflow: 'hidden' }}>
        <ZoomableImage url={url} accessibilityLabel={t('photo')} />
        <View className="absolute right-2" style={{ top: insets.top + 8 }}>
          <IconButton
            icon="close"
            variant="surface"
            accessibilityLabel={t('actions.close')}
            onPress={onClose}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
