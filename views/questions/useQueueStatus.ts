// Says why a queued message has not been delivered yet.
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/apiError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../stores/connectivityStore';
import { isQuestionRefused, type QueuedMessage, useMessageStore } from '../../stores/messageStore';

export function useQueueStatus({ refusal, threadId }: QueuedMessage): string {
  const { t } = useTranslation('questions');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isBlocked = useMessageStore(({ queue }) => isQuestionRefused(queue, threadId));

  if (refusal) return getErrorMessage(new ApiError({ code: refusal, message: refusal }));
  if (isBlocked) return t('message.waitsForQuestion');
  return t(isOffline ? 'message.waitsForConnection' : 'message.sending');
}
