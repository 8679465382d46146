// The courses that the user owns, with their progress.
import { useInfiniteQuery } from '@tanstack/react-query';

import { listLibraryCourses } from '../api/generated';
import { cursorPagination } from '../api/pagination';
import { queryClient } from '../api/queryClient';

const LIBRARY_KEY = ['library'];

export function useLibrary() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: LIBRARY_KEY,
    queryFn: ({ pageParam, signal }) => listLibraryCourses({ cursor: pageParam }, { signal }),
    meta: { persist: true },
  });
}

export function invalidateLibrary(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LIBRARY_KEY });
}
