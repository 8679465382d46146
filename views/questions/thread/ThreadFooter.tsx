// The composer of a thread, or the reason why the user cannot write in it.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { Composer } from '../composer/Composer';
import { ClosedThreadNotice } from './ClosedThreadNotice';

/** `thread` is undefined while its question is still queued. */
export function ThreadFooter({ threadId, thread }: { threadId: string; thread?: Thread }) {
  const { t } = useTranslation('questions');
  const userId = useCurrentUser().id;
  if (thread && userId !== thread.learner.id && userId !== thread.instructor.id) {
    return (
      <Text variant="metadata" className="py-2 text-center">
        {t('thread.readOnly')}
      </Text>
    );
  }
  return thread?.status === 'closed' ? (
    <ClosedThreadNotice threadId={threadId} />
  ) : (
    <Composer threadId={threadId} />
  );
}
