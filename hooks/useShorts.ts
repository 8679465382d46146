// The feed of approved shorts, and their view counts.
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { listShorts, recordShortView } from '../api/generated';
import { cursorPagination } from '../api/pagination';
import { queryClient } from '../api/queryClient';

const SHORTS_KEY = ['shorts'];

export function useShorts() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: SHORTS_KEY,
    queryFn: ({ pageParam, signal }) => listShorts({ cursor: pageParam }, { signal }),
    // A new short at the top would replace the one that is being watched.
    refetchOnWindowFocus: false,
    meta: { persist: true },
  });
}

export function invalidateShorts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SHORTS_KEY });
}

/** A failure is not shown: it costs only one view in the count. */
export function useRecordShortView() {
  return useMutation({ mutationFn: (shortId: string) => recordShortView(shortId) });
}
