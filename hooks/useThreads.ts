// Question threads and their messages: query keys, queries, mutations and cache updates.
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {
  closeThread,
  getThread,
  getThreadCounts,
  listInboxThreads,
  listMessages,
  listOverdueThreads,
  listThreads,
  type Message,
  setThreadReadPosition,
  type Thread,
} from '../api/generated';
import { cursorPagination, flattenPages, type Page } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { refreshReviewCounts } from './useReview';

// A socket can die without a close event, so an open thread also polls.
const OPEN_THREAD_POLL_INTERVAL_MS = 60_000;

const threadKeys = {
  all: ['threads'],
  summaries: ['threads', 'summaries'],
  counts: ['threads', 'summaries', 'counts'],
  overdue: ['threads', 'summaries', 'overdue'],
  lists: ['threads', 'summaries', 'lists'],
  inbox: ['threads', 'summaries', 'lists', 'inbox'],
  asked: (courseId?: string) => ['threads', 'summaries', 'lists', 'asked', courseId ?? 'all'],
  thread: (threadId: string) => ['threads', threadId],
  detail: (threadId: string) => ['threads', threadId, 'detail'],
  messages: (threadId: string) => ['threads', threadId, 'messages'],
};

/** The threads that the user asked, in one course or in all. */
export function useAskedThreads(courseId?: string) {
  return useInfiniteQuery({
    queryKey: threadKeys.asked(courseId),
    queryFn: ({ pageParam, signal }) => listThreads({ courseId, cursor: pageParam }, { signal }),
    ...cursorPagination,
    meta: { persist: true },
  });
}

export function useInboxThreads() {
  return useInfiniteQuery({
    queryKey: threadKeys.inbox,
    queryFn: ({ pageParam, signal }) => listInboxThreads({ cursor: pageParam }, { signal }),
    ...cursorPagination,
    meta: { persist: true },
  });
}

export function useOverdueThreads() {
  return useInfiniteQuery({
    queryKey: threadKeys.overdue,
    queryFn: ({ pageParam, signal }) => {
      if (!pageParam) refreshReviewCounts();
      return listOverdueThreads({ cursor: pageParam }, { signal });
    },
    ...cursorPagination,
    // A reviewer gets no event when an overdue thread is answered.
    staleTime: 0,
  });
}

export function useThreadCounts() {
  return useQuery({
    queryKey: threadKeys.counts,
    queryFn: ({ signal }) => getThreadCounts({ signal }),
    meta: { persist: true },
  });
}

function findListedThread(threadId: string): Thread | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: threadKeys.lists })
    .flatMap(([, data]) => flattenPages(data))
    .find((thread) => thread.id === threadId);
}

export function useThread(threadId: string, isEnabled: boolean) {
  return useQuery<Thread | undefined>({
    queryKey: threadKeys.detail(threadId),
    queryFn: ({ signal }) => getThread(threadId, { signal }),
    // Unlike placeholder data, this outlasts a failed request, so the composer stays.
    initialData: () => findListedThread(threadId),
    initialDataUpdatedAt: 0,
    enabled: isEnabled,
    refetchInterval: OPEN_THREAD_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** The messages of a thread, newest first. */
export function useMessages(threadId: string, isEnabled: boolean) {
  return useInfiniteQuery({
    queryKey: threadKeys.messages(threadId),
    queryFn: ({ pageParam, signal }) => listMessages(threadId, { cursor: pageParam }, { signal }),
    ...cursorPagination,
    enabled: isEnabled,
    refetchInterval: OPEN_THREAD_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useMarkThreadRead(threadId: string) {
  return useMutation({
    mutationFn: (sequence: number) => setThreadReadPosition(threadId, { sequence }),
    onSuccess: () => {
      // Refetched, because the thread stays unread if it has a message after `sequence`.
      void queryClient.invalidateQueries({ queryKey: threadKeys.detail(threadId) });
      void queryClient.invalidateQueries({ queryKey: threadKeys.summaries });
    },
  });
}

export function useCloseThread(threadId: string) {
  return useMutation({
    mutationFn: () => closeThread(threadId),
    onSuccess: (thread) => {
      queryClient.setQueryData(threadKeys.detail(threadId), thread);
      void queryClient.invalidateQueries({ queryKey: threadKeys.summaries });
    },
  });
}

/** Refetches one thread, and the lists and counts that include it. */
export function refreshThread(threadId: string): void {
  void queryClient.invalidateQueries({ queryKey: threadKeys.thread(threadId) });
  void queryClient.invalidateQueries({ queryKey: threadKeys.summaries });
}

export function refreshAllThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: threadKeys.all });
}

/** Adds `item` to the top of a cached list, or starts the list. The next refetch completes it. */
function prependItem<Item extends { id: string }>(queryKey: QueryKey, item: Item): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, (data) => {
    if (flattenPages(data).some(({ id }) => id === item.id)) return data;
    const [firstPage = { items: [] }, ...otherPages] = data?.pages ?? [];
    return {
      pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...otherPages],
      pageParams: data?.pageParams ?? [undefined],
    };
  });
}

/** Keeps a sent message on screen even if the connection drops before the next refetch. */
export function cacheSentMessage(message: Message): void {
  prependItem(threadKeys.messages(message.threadId), message);
}

export function cacheCreatedThread(thread: Thread): void {
  queryClient.setQueryData(threadKeys.detail(thread.id), thread);
  prependItem(threadKeys.asked(), thread);
  prependItem(threadKeys.asked(thread.courseId), thread);
}

export function hasCachedMessage(threadId: string, messageId: string): boolean {
  const data = queryClient.getQueryData<InfiniteData<Page<Message>>>(threadKeys.messages(threadId));
  return flattenPages(data).some(({ id }) => id === messageId);
}
