// Keeps the event socket open while the app is online and in the foreground, and refetches what an event names.
import { useEffect } from 'react';

import { connectEventSocket } from '../api/eventSocket';
import type { RealtimeEvent } from '../api/generated';
import { useIsOffline } from '../stores/connectivityStore';
import { useMessageStore } from '../stores/messageStore';
import { useSessionStore } from '../stores/sessionStore';
import { hasCachedMessage, refreshAllThreads, refreshThread } from './useThreads';
import { useIsAppActive } from './useIsAppActive';
import { refreshReviewCounts } from './useReview';

function handleEvent({ type, threadId, messageId }: RealtimeEvent): void {
  // `ready` names no thread: anything may have changed while the socket was closed.
  if (!threadId) return void refreshAllThreads();
  if (type === 'thread.due') refreshReviewCounts();
  const isKnownMessage =
    messageId !== undefined &&
    (hasCachedMessage(threadId, messageId) ||
      useMessageStore.getState().queue.some(({ id }) => id === messageId));
  if (!isKnownMessage) refreshThread(threadId);
}

export function useThreadEvents(): void {
  const token = useSessionStore((state) => state.token);
  const isOffline = useIsOffline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (token && isAppActive && !isOffline) return connectEventSocket(token, handleEvent);
  }, [token, isAppActive, isOffline]);
}
