// The instructor's earnings, sales per course and payouts.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getEarnings, listCourseSales, listPayouts } from '../api/generated';
import { cursorPagination } from '../api/pagination';
import { useInstructorQueryOptions } from './useInstructorQueryOptions';

const ROOT_KEY = ['earnings'];

export function useEarnings() {
  return useQuery({
    ...useInstructorQueryOptions(),
    queryKey: [...ROOT_KEY, 'totals'],
    queryFn: ({ signal }) => getEarnings({ signal }),
  });
}

export function useCourseSales() {
  return useInfiniteQuery({
    ...useInstructorQueryOptions(),
    ...cursorPagination,
    queryKey: [...ROOT_KEY, 'sales'],
    queryFn: ({ pageParam, signal }) => listCourseSales({ cursor: pageParam }, { signal }),
  });
}

export function usePayouts() {
  return useInfiniteQuery({
    ...useInstructorQueryOptions(),
    ...cursorPagination,
    queryKey: [...ROOT_KEY, 'payouts'],
    queryFn: ({ pageParam, signal }) => listPayouts({ cursor: pageParam }, { signal }),
  });
}
