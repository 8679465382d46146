// The catalog: course lists, one course, and a buyer's rating.
import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  type Category,
  type CourseDetail,
  type CourseSummaryPage,
  getCourse,
  listCourses,
  type ListCoursesParams,
  setCourseRating,
} from '../api/generated';
import { cursorPagination, flattenPages } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { getProgressEntries, removeSyncedProgress } from '../stores/progressStore';
import { listLessons } from '../utils/lessonProgress';
import { invalidateLibrary } from './useLibrary';

type CourseFilter = Omit<ListCoursesParams, 'cursor' | 'limit'>;
type CoursePages = InfiniteData<CourseSummaryPage, string | undefined>;

const courseKeys = {
  lists: ['courses', 'list'],
  getList: (filter: CourseFilter) => ['courses', 'list', filter],
  getDetail: (courseId: string) => ['courses', 'detail', courseId],
};

function createListOptions(filter: CourseFilter) {
  return {
    ...cursorPagination,
    queryKey: courseKeys.getList(filter),
    queryFn: ({ pageParam, signal }: { pageParam: string | undefined; signal: AbortSignal }) =>
      listCourses({ ...filter, cursor: pageParam }, { signal }),
  };
}

/** Returns the courses of `category` that the unfiltered list has loaded, if there are any. */
function findCachedCategory(category: Category | undefined): CoursePages | undefined {
  const allCourses = flattenPages(queryClient.getQueryData<CoursePages>(courseKeys.getList({})));
  const items = allCourses.filter((course) => course.category === category);
  return items.length > 0 ? { pages: [{ items }], pageParams: [undefined] } : undefined;
}

export function useCatalog(category: Category | undefined) {
  return useInfiniteQuery({
    ...createListOptions({ category }),
    placeholderData: () => findCachedCategory(category),
    meta: { persist: true },
  });
}

/** For lists that are not kept for offline use: a search, or the courses of one instructor. */
export function useFilteredCourses(filter: CourseFilter) {
  return useInfiniteQuery(createListOptions(filter));
}

export function useCourse(courseId: string, { isAlwaysRefetched = false } = {}) {
  return useQuery({
    queryKey: courseKeys.getDetail(courseId),
    queryFn: async ({ signal, queryKey }) => {
      const progressSnapshot = getProgressEntries();
      const course = await getCourse(courseId, { signal });
      removeSyncedProgress(listLessons(course), progressSnapshot);
      // A purchase whose response was lost, or one made on another phone, first shows here.
      if (course.isOwned && queryClient.getQueryData<CourseDetail>(queryKey)?.isOwned === false) {
        void invalidateLibrary();
        void invalidateCourseLists();
      }
      return course;
    },
    refetchOnMount: isAlwaysRefetched ? 'always' : true,
    meta: { persist: true },
  });
}

/** Applies what another response has said about a course, without fetching it again. */
export function updateCachedCourse(courseId: string, changes: Partial<CourseDetail>): void {
  queryClient.setQueryData<CourseDetail>(
    courseKeys.getDetail(courseId),
    (course) => course && { ...course, ...changes },
  );
}

export function invalidateCourse(courseId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: courseKeys.getDetail(courseId) });
}

export function invalidateCourseLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: courseKeys.lists });
}

export function useRateCourse(courseId: string) {
  return useMutation({
    mutationFn: (stars: number) => setCourseRating(courseId, { stars }),
    // Quick successive taps reach the server in order.
    scope: { id: `rating-${courseId}` },
    onSuccess: (_response, stars) => {
      updateCachedCourse(courseId, { ownRating: stars });
      void invalidateCourse(courseId);
      void invalidateCourseLists();
    },
  });
}
