// A thread in its learner's list, with its status, deadline and unread mark.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { joinMetadata } from '../../../utils/text';
import { DueTime } from '../DueTime';
import { ThreadStatusBadge } from '../ThreadStatusBadge';
import { TimeAgo } from '../TimeAgo';
import { QuestionCard } from './QuestionCard';

export function ThreadCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation('questions');
  return (
    <QuestionCard
      threadId={thread.id}
      text={thread.excerpt}
      metadata={joinMetadata(thread.courseTitle, thread.instructor.name)}
    >
      <ThreadStatusBadge status={thread.status} />
      {thread.isUnread && <Badge label={t('status.unread')} tone="info" icon="chatbubble" />}
      {thread.status === 'waiting' ? (
        <DueTime dueAt={thread.dueAt} />
      ) : (
        <TimeAgo instant={thread.lastMessageAt} />
      )}
    </QuestionCard>
  );
}
