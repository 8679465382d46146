// Purchases: sending a payment prompt, polling its outcome, and the history.
import { type InfiniteData, skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import {
  createPurchase,
  getPurchase,
  listPurchases,
  type Purchase,
  type PurchasePage,
  type PurchaseRequest,
} from '../api/generated';
import { cursorPagination, flattenPages } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { getWatchDurationMs, watchPurchase } from '../stores/watchedPurchaseStore';
import { getPollInterval } from '../utils/purchaseState';
import { invalidateCourse, invalidateCourseLists, updateCachedCourse } from './useCourses';
import { invalidateLibrary } from './useLibrary';

const purchaseKeys = {
  history: ['purchases', 'history'],
  getDetail: (purchaseId: string | undefined) => ['purchases', 'detail', purchaseId],
};

function createDetailOptions(purchaseId: string | undefined) {
  return {
    queryKey: purchaseKeys.getDetail(purchaseId),
    queryFn: purchaseId === undefined ? skipToken : () => getPurchase(purchaseId),
    staleTime: 2000,
  } as const;
}

/** Polls the purchase for as long as its outcome is likely to change. */
export function usePurchase(purchaseId: string | undefined) {
  return useQuery({
    ...createDetailOptions(purchaseId),
    refetchInterval: ({ state }) =>
      purchaseId !== undefined && getPollInterval(state.data, getWatchDurationMs(purchaseId)),
  });
}

/** Starts from the history's copy of the purchase, which stays when the request fails or the phone is offline. */
export function useReceipt(purchaseId: string) {
  return useQuery({
    ...createDetailOptions(purchaseId),
    initialDataUpdatedAt: 0,
    initialData: () =>
      flattenPages(queryClient.getQueryData<InfiniteData<PurchasePage>>(purchaseKeys.history)).find(
        ({ id }) => id === purchaseId,
      ),
  });
}

export function usePurchaseHistory() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: purchaseKeys.history,
    queryFn: ({ pageParam, signal }) => listPurchases({ cursor: pageParam }, { signal }),
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Updates the course and the lists after the server has reported that a purchase is no longer open. */
export function applyPurchaseOutcome({ courseId, status }: Pick<Purchase, 'courseId' | 'status'>): void {
  if (status === 'succeeded') {
    updateCachedCourse(courseId, { isOwned: true, canPlayAll: true, openPurchaseId: undefined });
    void invalidateLibrary();
    void invalidateCourseLists();
  }
  void invalidateCourse(courseId);
  void queryClient.invalidateQueries({ queryKey: purchaseKeys.history });
}

export function useCreatePurchase() {
  return useMutation({
    mutationFn: (request: PurchaseRequest) => createPurchase(request),
    onSuccess: (purchase) => {
      queryClient.setQueryData(purchaseKeys.getDetail(purchase.id), purchase);
      updateCachedCourse(purchase.courseId, { openPurchaseId: purchase.id });
      watchPurchase(purchase.id);
    },
    onError: (error, { courseId }) => {
      if (hasErrorCode(error, 'already_owned')) applyPurchaseOutcome({ courseId, status: 'succeeded' });
      // The course tells the current price, and the purchase that a lost response has left open.
      else void invalidateCourse(courseId);
    },
  });
}
