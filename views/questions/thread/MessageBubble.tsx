// One message of a thread: on the right when it is the user's own, else on the left beside its sender's avatar.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Photo } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { PhotoViewer } from '../../../components/PhotoViewer';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';

interface MessageBubbleProps {
  text: string;
  /** Only the small size is downloaded until the user opens it. */
  photo?: Partial<Pick<Photo, 'smallUrl' | 'largeUrl'>>;
  /** Undefined for the user's own message. */
  senderName?: string;
  lessonReference?: ReactNode;
  /** The line under the bubble. */
  children: ReactNode;
}

export function MessageBubble({ text, photo, senderName, lessonReference, children }: MessageBubbleProps) {
  const { t } = useTranslation('questions');
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const isOwn = senderName === undefined;
  const fillClass = isOwn ? 'border-primary/10 bg-primary-container' : 'border-outline bg-surface';
  return (
    <View className={`gap-1 px-4 py-1.5 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View className="max-w-[88%] flex-row items-end gap-2">
        {!isOwn && <Avatar name={senderName} size={28} />}
        <View className={`shrink rounded-card border p-1 ${fillClass} ${photo ? 'w-60' : ''}`}>
          {photo && (
            <Pressable
              role="button"
              aria-label={t('message.openPhoto')}
              onPress={() => setIsPhotoOpen(true)}
              className="active:opacity-80"
            >
              <RemoteImage url={photo.smallUrl} className="h-40 rounded-chip" />
            </Pressable>
          )}
          {(!!text || !!lessonReference) && (
            <View className="gap-1 px-2 py-1.5">
              {lessonReference}
              {!!text && (
                <Text selectable aria-label={`${senderName ?? t('message.own')}: ${text}`}>
                  {text}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
      <View className={`max-w-[88%] ${isOwn ? 'items-end' : 'ml-9'}`}>{children}</View>
      {isPhotoOpen && <PhotoViewer url={photo?.largeUrl} onClose={() => setIsPhotoOpen(false)} />}
    </View>
  );
}
