// Marks a listed thread in which the user has written something that the server does not have.
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useQueuedMessages } from '../../stores/messageStore';

export function QueuedReplyBadge({ threadId, className }: { threadId: string; className?: string }) {
  const { t } = useTranslation('questions');
  const replies = useQueuedMessages(threadId).filter(({ question }) => !question);
  if (replies.length === 0) return null;
  return replies.some(({ refusal }) => refusal) ? (
    <Badge label={t('status.replyRefused')} tone="error" icon="alert-circle" className={className} />
  ) : (
    <Badge label={t('status.replyUnsent')} icon="time-outline" className={className} />
  );
}
