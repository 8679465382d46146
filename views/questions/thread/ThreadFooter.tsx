// The composer of a thread, or the reason why the user cannot write in it.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { Composer } from '../composer/Composer';

/** `thread` is undefined while its question is still queued. */
export function ThreadFooter({ threadId, thread }: { threadId: string; thread?: Thread }) {
  const { t } = useTranslation('questions');
  const userId = useCurrentUser().id;
  const isParticipant = !thread || userId === thread.learner.id || userId === thread.instructor.id;
  if (isParticipant && thread?.status !== 'closed') return <Composer threadId={threadId} />;
  return (
    <Text variant="metadata" className="py-2 text-center">
      {t(isParticipant ? 'thread.closed' : 'thread.readOnly')}
    </Text>
  );
}
