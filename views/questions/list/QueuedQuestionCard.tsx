// A question that the server does not have yet, with the reason if it was refused.
import { Text } from '../../../components/Text';
import type { QueuedQuestion } from '../../../stores/messageStore';
import { ThreadStatusBadge } from '../ThreadStatusBadge';
import { useQueueStatus } from '../useQueueStatus';
import { QuestionCard } from './QuestionCard';

export function QueuedQuestionCard({ message }: { message: QueuedQuestion }) {
  const status = useQueueStatus(message);
  return (
    <QuestionCard threadId={message.threadId} text={message.text} subtitle={message.question.courseTitle}>
      <ThreadStatusBadge status={message.refusal ? 'refused' : 'unsent'} />
      <Text variant="metadata" color={message.refusal && 'error'} className="shrink">
        {status}
      </Text>
    </QuestionCard>
  );
}
