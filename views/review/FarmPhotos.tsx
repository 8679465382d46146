// An applicant's farm photos in a row. A tap shows one at full size.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Photo } from '../../api/generated';
import { PhotoViewer } from '../../components/PhotoViewer';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';

export function FarmPhotos({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation('review');
  const [openUrl, setOpenUrl] = useState<string>();
  if (photos.length === 0) return <Text variant="metadata">{t('noPhotos')}</Text>;

  return (
    <View className="flex-row gap-1.5">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t('farmPhoto', { number: index + 1 })}
          onPress={() => setOpenUrl(photo.largeUrl)}
          className="max-w-[50%] flex-1 active:opacity-70"
        >
          <RemoteImage url={photo.smallUrl} className="h-20 rounded-chip" />
        </Pressable>
      ))}
      <PhotoViewer url={openUrl} onClose={() => setOpenUrl(undefined)} />
    </View>
  );
}
