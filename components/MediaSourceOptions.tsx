// The camera and gallery rows of a sheet, with the pick's progress, a denied permission or a failure.
// The sheet stays open during the pick: iOS dismisses a picker together with the modal that presents it.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { MediaSource, PickResult } from '../services/mediaPicker';
import { Notice } from './Notice';
import { OptionRow } from './OptionRow';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface MediaSourceOptionsProps<Media> {
  mediaType: 'photo' | 'video';
  pickMedia: (source: MediaSource) => Promise<PickResult<Media>>;
  onPick: (media: Media) => Promise<void>;
}

export function MediaSourceOptions<Media>({ mediaType, pickMedia, onPick }: MediaSourceOptionsProps<Media>) {
  const { t } = useTranslation('media');
  const pick = useMutation({
    mutationFn: async (source: MediaSource) => {
      const result = await pickMedia(source);
      if (result.status === 'picked') await onPick(result.media);
      return result.status;
    },
  });

  if (pick.isPending) {
    return (
      <View className="h-[104px] items-center justify-center gap-3">
        <Spinner />
        <Text variant="metadata">{t(`${mediaType}.preparing`)}</Text>
      </View>
    );
  }
  return (
    <>
      {pick.data === 'denied' && (
        <Notice
          tone="warning"
          message={t('cameraDenied')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {pick.isError && <Notice tone="error" message={t(`${mediaType}.failed`)} />}
      <View>
        <OptionRow
          icon={mediaType === 'photo' ? 'camera-outline' : 'videocam-outline'}
          label={t(`${mediaType}.camera`)}
          onPress={() => pick.mutate('camera')}
        />
        <OptionRow icon="images-outline" label={t('gallery')} onPress={() => pick.mutate('gallery')} />
      </View>
    </>
  );
}
