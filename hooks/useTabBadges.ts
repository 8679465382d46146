// The counts on the bottom tabs. A count of 0 shows no badge.
import { useMessageStore } from '../stores/messageStore';
import { useThreadCounts } from './useThreads';

export function useTabBadges(): { questions: number; teach: number } {
  const { data: counts } = useThreadCounts();
  const refusedCount = useMessageStore(
    ({ queue }) => queue.filter(({ question, refusal }) => question && refusal).length,
  );
  return { questions: (counts?.unreadCount ?? 0) + refusedCount, teach: counts?.inboxCount ?? 0 };
}
