// The questions that the user asked, in one course or in all, with the unsent ones on top.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flattenPages } from '../../../api/pagination';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PagedList } from '../../../components/PagedList';
import { RefreshableScrollView } from '../../../components/RefreshableScrollView';
import { useAskedThreads } from '../../../hooks/useThreads';
import { isQuestion, useMessageStore } from '../../../stores/messageStore';
import { QueuedQuestionCard } from './QueuedQuestionCard';
import { ThreadCard } from './ThreadCard';

export function AskedThreadList({ courseId, emptyState }: { courseId?: string; emptyState: ReactNode }) {
  const query = useAskedThreads(courseId);
  const queue = useMessageStore((state) => state.queue);
  const threads = flattenPages(query.data);
  // After a lost response, a question is both listed and still queued.
  const queuedCards = queue
    .filter(isQuestion)
    .filter(({ question }) => !courseId || question.courseId === courseId)
    .filter(({ threadId }) => !threads.some(({ id }) => id === threadId))
    .reverse()
    .map((message) => <QueuedQuestionCard key={message.id} message={message} />);

  if (queuedCards.length > 0 && threads.length === 0) {
    return (
      <>
        <OfflineBanner />
        <RefreshableScrollView onRefresh={query.refetch} contentClassName="gap-3 px-4 py-3">
          {queuedCards}
        </RefreshableScrollView>
      </>
    );
  }
  return (
    <PagedList
      query={query}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <ThreadCard thread={item} hasCourseTitle={!courseId} />}
      header={queuedCards.length > 0 ? <View className="gap-3 pb-3">{queuedCards}</View> : undefined}
      skeleton={<ListSkeleton leading="none" />}
      emptyState={emptyState}
    />
  );
}
