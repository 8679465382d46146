// A cached image from a URL or a local file, over a grey placeholder. `className` gives its size and radius.
import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ANIMATION_DURATION_MS } from '../constants/theme';
import { createImageSource } from '../utils/imageSource';
import { Icon } from './Icon';

interface RemoteImageProps {
  url: string | null | undefined;
  className: string;
  contentFit?: ImageContentFit;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
}

export function RemoteImage({ url, className, contentFit = 'cover', accessibilityLabel }: RemoteImageProps) {
  const source = url ? createImageSource(url) : undefined;
  return (
    <View className={`items-center justify-center overflow-hidden bg-surface-variant ${className}`}>
      <Icon name="image-outline" color="onSurfaceVariant" />
      {source && (
        <Image
          source={source}
          recyclingKey={source.cacheKey}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          transition={ANIMATION_DURATION_MS}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
