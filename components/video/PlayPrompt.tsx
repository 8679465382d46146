// The play button over a poster, with the size that a tap will download. It is disabled while offline.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOffline } from '../../stores/connectivityStore';
import { formatBytes } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function PlayPrompt({ sizeBytes, onPress }: { sizeBytes?: number; onPress: () => void }) {
  const { t } = useTranslation(['player', 'common']);
  const isOffline = useIsOffline();
  const label = isOffline
    ? t('common:states.offline')
    : joinMetadata(t('tapToPlay'), sizeBytes !== undefined && formatBytes(sizeBytes));

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isOffline}
      onPress={() => onPress()}
      className="absolute inset-0 items-center justify-center gap-3 active:opacity-70"
    >
      <View
        className={`h-16 w-16 items-center justify-center rounded-full bg-black/70 ${isOffline ? '' : 'pl-1'}`}
      >
        <Icon name={isOffline ? 'cloud-offline' : 'play'} size={30} color="onMedia" />
      </View>
      <View className="rounded-badge bg-black/70 px-2.5 py-1">
        <Text variant="metadata" weight="semibold" color="onMedia">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
