// The messages of a thread, sent and unsent. The list is inverted, so it opens at the newest one.
import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import type { Message, Thread } from '../../../api/generated';
import { flattenPages } from '../../../api/pagination';
import { PagedListFooter } from '../../../components/PagedListFooter';
import type { useMessages } from '../../../hooks/useThreads';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { QueuedMessage } from '../../../stores/messageStore';
import { CloseThreadButton } from './CloseThreadButton';
import { SentMessage } from './SentMessage';
import { ThreadDeadline } from './ThreadDeadline';
import { UnsentMessage } from './UnsentMessage';

interface MessageListProps {
  /** Undefined until the server has the thread's question. */
  thread: Thread | undefined;
  query: ReturnType<typeof useMessages>;
  /** Oldest first. */
  queuedMessages: QueuedMessage[];
}

export function MessageList({ thread, query, queuedMessages }: MessageListProps) {
  const userId = useCurrentUser().id;
  const listRef = useRef<FlatList<Message | QueuedMessage>>(null);
  const sentMessages = thread ? flattenPages(query.data) : [];
  // After a lost response, a message is both stored and still queued.
  const unsentMessages = queuedMessages
    .filter(({ id }) => !sentMessages.some((sent) => sent.id === id))
    .reverse();
  const canClose = thread?.learner.id === userId && thread.status !== 'closed' && unsentMessages.length === 0;

  const newestUnsentId = unsentMessages[0]?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUnsentId]);

  function fetchOlderMessages() {
    if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderMessage({ item }: { item: Message | QueuedMessage }) {
    if (!('sequence' in item)) return <UnsentMessage message={item} />;
    return thread ? <SentMessage message={item} thread={thread} /> : null;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...unsentMessages, ...sentMessages]}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      // On Android, clipping detaches a row, whose text then cannot be selected.
      removeClippedSubviews={false}
      onEndReached={fetchOlderMessages}
      ListHeaderComponent={
        <View className="pb-1.5">{canClose && <CloseThreadButton threadId={thread.id} />}</View>
      }
      ListFooterComponent={
        <View className="px-4">
          {thread && <ThreadDeadline thread={thread} />}
          <PagedListFooter query={query} />
        </View>
      }
    />
  );
}
