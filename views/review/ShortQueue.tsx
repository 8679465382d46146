// The Shorts tab of the review queue.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PendingShort } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { useShortQueue } from '../../hooks/useReview';
import { joinMetadata } from '../../utils/text';
import { ExpandableQueue } from './ExpandableQueue';
import { QueueRow } from './QueueRow';
import { useVideoPreview } from './useVideoPreview';

function ShortSummary({ item, onPress }: { item: PendingShort; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <QueueRow
      title={item.title}
      subtitle={joinMetadata(item.author.name, t(`categories.${item.category}`))}
      submittedAt={item.submittedAt}
      leading={
        onPress && <RemoteImage url={item.video.poster?.smallUrl} className="h-14 w-11 rounded-badge" />
      }
      onPress={onPress}
    />
  );
}

function ShortPoster({ item }: { item: PendingShort }) {
  const { t } = useTranslation('review');
  const { lengthAndSize, openPreview } = useVideoPreview(item.video, item.title);
  return (
    <Pressable
      role="button"
      aria-label={t('play', { title: item.title, lengthAndSize })}
      onPress={openPreview}
      className="active:opacity-70"
    >
      <RemoteImage url={item.video.poster?.largeUrl} contentFit="contain" className="h-72 rounded-chip" />
      <View className="absolute inset-0 items-center justify-center">
        <View className="flex-row items-center gap-2 rounded-full bg-black/70 px-5 py-3">
          <Icon name="play" color="onMedia" />
          <Text variant="label" color="onMedia">
            {lengthAndSize}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

export function ShortQueue() {
  return (
    <ExpandableQueue
      subject="short"
      query={useShortQueue()}
      getName={(short) => short.title}
      Summary={ShortSummary}
      Details={ShortPoster}
    />
  );
}
