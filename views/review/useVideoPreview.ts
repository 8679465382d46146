// Describes and opens a submitted video. Its size is shown first, and no byte is fetched before the tap.
import { useNavigation } from '@react-navigation/native';

import type { Video } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { formatBytes } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';

export function useVideoPreview({ id, durationSec = 0, sizeBytes = 0, poster }: Video, title: string) {
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  return {
    lengthAndSize: joinMetadata(formatDuration(durationSec), formatBytes(sizeBytes)),
    openPreview: () =>
      navigation.navigate('VideoPreview', { videoId: id, title, sizeBytes, posterUrl: poster?.largeUrl }),
  };
}
