// A thread in its learner's list, with its status, deadline and unread mark.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { DueTime } from '../DueTime';
import { QueuedReplyBadge } from '../QueuedReplyBadge';
import { ThreadStatusBadge } from '../ThreadStatusBadge';
import { QuestionCard } from './QuestionCard';

export function ThreadCard({ thread, hasCourseTitle }: { thread: Thread; hasCourseTitle: boolean }) {
  const { t } = useTranslation('questions');
  return (
    <QuestionCard
      threadId={thread.id}
      text={thread.excerpt}
      subtitle={hasCourseTitle ? thread.courseTitle : thread.instructor.name}
      lastMessageAt={thread.lastMessageAt}
    >
      <ThreadStatusBadge status={thread.status} />
      {thread.isUnread && <Badge label={t('status.unread')} tone="info" icon="chatbubble" />}
      <QueuedReplyBadge threadId={thread.id} />
      {thread.status === 'waiting' && <DueTime dueAt={thread.dueAt} />}
    </QuestionCard>
  );
}
