// Marks a thread as read, up to its newest loaded message, while the user can see it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarkThreadRead } from '../../../hooks/useThreads';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsOffline } from '../../../stores/connectivityStore';

export function useReadReceipt(
  threadId: string,
  isUnread: boolean,
  newestSequence: number | undefined,
): void {
  const { mutate: markRead } = useMarkThreadRead(threadId);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isUnread && newestSequence && isFocused && isAppActive && !isOffline) markRead(newestSequence);
  }, [isUnread, newestSequence, isFocused, isAppActive, isOffline, markRead]);
}
