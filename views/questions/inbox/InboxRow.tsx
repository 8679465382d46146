// A thread in an instructor's inbox: who asked what, and what it needs now.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Thread } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { DeadlineBadge } from '../DeadlineBadge';
import { QueuedReplyBadge } from '../QueuedReplyBadge';
import { ThreadStatusBadge } from '../ThreadStatusBadge';

function InboxBadge({ thread }: { thread: Thread }) {
  const { t } = useTranslation('questions');
  if (thread.status === 'waiting') return <DeadlineBadge dueAt={thread.dueAt} />;
  if (thread.status === 'answered' && thread.isUnread)
    return <Badge label={t('status.unread')} tone="info" icon="chatbubble" />;
  return <ThreadStatusBadge status={thread.status} />;
}

export function InboxRow({ thread, hasCourseTitle = false }: { thread: Thread; hasCourseTitle?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      className="flex-row items-center gap-3 px-3.5 py-3 active:opacity-60"
    >
      <Avatar name={thread.learner.name} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {thread.learner.name}
          </Text>
          <InboxBadge thread={thread} />
        </View>
        <Text
          variant="metadata"
          color={thread.isUnread ? 'onSurface' : undefined}
          numberOfLines={hasCourseTitle ? 2 : 1}
        >
          {thread.excerpt || t('photo')}
        </Text>
        {hasCourseTitle && (
          <Text variant="badge" weight="regular" numberOfLines={1}>
            {thread.courseTitle}
          </Text>
        )}
        <QueuedReplyBadge threadId={thread.id} className="mt-1 self-start" />
      </View>
    </Pressable>
  );
}
