// Opens one of the instructor's own videos in the player.
import { useNavigation } from '@react-navigation/native';

import type { Video } from '../../../api/generated';

export function usePlayVideo() {
  const navigation = useNavigation();
  return ({ id, sizeBytes, poster }: Video, title: string) =>
    navigation.navigate('VideoPreview', { videoId: id, title, sizeBytes, posterUrl: poster?.largeUrl });
}
