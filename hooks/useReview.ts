// The reviewers' queues, and their decisions and takedowns.
import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../api/apiError';
import {
  decideApplication,
  decideCourse,
  decideShort,
  type DecisionRequest,
  getCourseSubmission,
  getReviewCounts,
  listPendingApplications,
  listPendingCourses,
  listPendingShorts,
  takeDownCourse,
  takeDownLesson,
  takeDownShort,
} from '../api/generated';
import { cursorPagination, flattenPages, type Page } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { invalidateCourse, invalidateCourseLists } from './useCourses';
import { useCurrentUser } from './useCurrentUser';
import { invalidateShorts } from './useShorts';

export type ReviewSubject = 'application' | 'course' | 'short';

export type TakedownTarget =
  { subject: 'course' | 'short'; id: string } | { subject: 'lesson'; id: string; courseId: string };

type ListQueue<Item> = (params: { cursor?: string }, options: { signal: AbortSignal }) => Promise<Page<Item>>;

/** Decisions and skips use up the loaded pages, so the next page is fetched before they run out. */
const MIN_REMAINING_ITEM_COUNT = 5;

const DECISION_REQUESTS = { application: decideApplication, course: decideCourse, short: decideShort };
const TAKEDOWN_REQUESTS = { course: takeDownCourse, lesson: takeDownLesson, short: takeDownShort };

const reviewKeys = {
  all: ['review'],
  counts: ['review', 'counts'],
  getQueue: (subject: ReviewSubject) => ['review', 'queue', subject],
  getSubmission: (courseId: string) => ['review', 'submission', courseId],
};

export function useReviewCounts() {
  return useQuery({
    queryKey: reviewKeys.counts,
    queryFn: ({ signal }) => getReviewCounts({ signal }),
    enabled: useCurrentUser().role === 'reviewer',
  });
}

export function useReviewBadgeCount(): number {
  const counts = useReviewCounts().data;
  return counts ? counts.applicationCount + counts.courseCount + counts.shortCount : 0;
}

export function refreshReviewCounts(): void {
  void queryClient.invalidateQueries({ queryKey: reviewKeys.counts });
}

/** The queue is fetched again when the Review tab regains focus. */
function markQueueStale(subject: ReviewSubject): void {
  void queryClient.invalidateQueries({ queryKey: reviewKeys.getQueue(subject), refetchType: 'none' });
}

export function refetchStaleReviewQueries(): void {
  void queryClient.refetchQueries(
    { queryKey: reviewKeys.all, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

function useQueue<Item extends { id: string }>(
  subject: ReviewSubject,
  listQueue: ListQueue<Item>,
  openId?: string,
) {
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: reviewKeys.getQueue(subject),
    queryFn: ({ pageParam, signal }) => {
      // The counts on the tabs follow every refresh of a queue.
      if (!pageParam)
        void queryClient.invalidateQueries({ queryKey: reviewKeys.counts }, { cancelRefetch: false });
      return listQueue({ cursor: pageParam }, { signal });
    },
  });

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const items = flattenPages(query.data);
  const remainingCount = items.length - 1 - items.findIndex((item) => item.id === openId);
  const needsNextPage = hasNextPage && !isFetching && !isError && remainingCount < MIN_REMAINING_ITEM_COUNT;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, items.length, openId, fetchNextPage]);
  return query;
}

export function useApplicationQueue() {
  return useQueue('application', listPendingApplications);
}

/** `openId` is the course on screen, after which the queue keeps a few more loaded. */
export function useCourseQueue(openId?: string) {
  return useQueue('course', listPendingCourses, openId);
}

export function useShortQueue() {
  return useQueue('short', listPendingShorts);
}

/** Never refetches by itself: a decision must name the submission that the reviewer has read. */
export function useCourseSubmission(courseId: string) {
  return useQuery({
    queryKey: reviewKeys.getSubmission(courseId),
    queryFn: ({ signal }) =>
      getCourseSubmission(courseId, { signal }).catch((error: unknown) => {
        if (isStaleSubmission(error)) markQueueStale('course');
        throw error;
      }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Whether a request failed because its submission has been decided, withdrawn or replaced. */
export function isStaleSubmission(error: unknown): boolean {
  return hasErrorCode(error, 'stale_decision', 'not_found');
}

/** Edits the cache, since a refetch would download every loaded page again after each decision. */
async function removeFromQueue(subject: ReviewSubject, id: string): Promise<void> {
  const queryKey = reviewKeys.getQueue(subject);
  // A fetch in flight would bring the item back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
}

function invalidatePublicContent(subject: 'course' | 'short', id: string): void {
  if (subject === 'short') {
    void invalidateShorts();
  } else {
    void invalidateCourse(id);
    void invalidateCourseLists();
  }
}

export function useDecide(subject: ReviewSubject, id: string) {
  return useMutation({
    mutationFn: (decision: DecisionRequest) => DECISION_REQUESTS[subject](id, decision),
    onSuccess: async () => {
      await removeFromQueue(subject, id);
      refreshReviewCounts();
      if (subject === 'application') {
        // The decision unblocks the applicant's first course, or returns it to draft.
        void queryClient.invalidateQueries({ queryKey: reviewKeys.getQueue('course') });
      } else {
        invalidatePublicContent(subject, id);
        // An application shows the state of its first course.
        if (subject === 'course') markQueueStale('application');
      }
    },
    onError: (error) => {
      if (!isStaleSubmission(error)) return;
      void queryClient.invalidateQueries({ queryKey: reviewKeys.getQueue(subject) });
      void queryClient.resetQueries({ queryKey: reviewKeys.getSubmission(id) });
    },
  });
}

export function useTakeDown(target: TakedownTarget) {
  return useMutation({
    mutationFn: (reason: string) => TAKEDOWN_REQUESTS[target.subject](target.id, { reason }),
    onSuccess: () => {
      if (target.subject === 'lesson') void invalidateCourse(target.courseId);
      else invalidatePublicContent(target.subject, target.id);
    },
  });
}
