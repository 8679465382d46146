// The instructor's own courses as the server holds them, and the changes of their state.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '../api/apiError';
import {
  type AuthoredCourse,
  createCourse,
  discardCourseDraft,
  getAuthoredCourse,
  listAuthoredCourses,
  submitCourse,
  unlistCourse,
  withdrawCourse,
} from '../api/generated';
import { cursorPagination } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import type { FileService } from '../services/files';
import { findDraft, removeDraft, setDraftContent, updateDraft } from '../stores/courseDraftStore';
import { setFormDraft } from '../stores/formDraftStore';
import { useUploadStore } from '../stores/uploadStore';
import { extractContent, listLessons } from '../utils/courseContent';
import type { CourseInput } from '../utils/instructorSchemas';
import { invalidateCourse, invalidateCourseLists } from './useCourses';
import { useFormPhotos } from './useFormPhotos';
import { TRANSCODE_POLL_INTERVAL_MS, useInstructorQueryOptions } from './useInstructorQueryOptions';
import { useServices } from './useServices';
import { discardUnusedVideos } from './useUploads';

const MAX_PAGE_SIZE = 50;

const ROOT_KEY = ['authoredCourses'];
const LIST_KEY = [...ROOT_KEY, 'list'];
const getCourseKey = (courseId: string) => [...ROOT_KEY, 'detail', courseId];

export function invalidateAuthoredCourses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ROOT_KEY });
}

export async function cacheAuthoredCourse(course: AuthoredCourse): Promise<void> {
  // A poll that started earlier would bring back an older version.
  await queryClient.cancelQueries({ queryKey: getCourseKey(course.id) });
  queryClient.setQueryData(getCourseKey(course.id), course);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

/** Discards the edits, uploads and picked videos of a course that the phone holds. */
export function discardLocalChanges(files: FileService, courseId: string): void {
  removeDraft(courseId);
  discardUnusedVideos(files, courseId, { modules: [] });
}

/** Discards the videos of the lessons that another phone has deleted or given another video. */
export function discardSupersededVideos(files: FileService, course: AuthoredCourse): void {
  discardUnusedVideos(files, course.id, findDraft(course.id)?.content ?? extractContent(course.revision));
}

async function fetchAuthoredCourse(files: FileService, courseId: string, signal: AbortSignal) {
  try {
    const course = await getAuthoredCourse(courseId, { signal });
    discardSupersededVideos(files, course);
    return course;
  } catch (error) {
    // Another phone has deleted the course.
    if (hasErrorCode(error, 'not_found')) discardLocalChanges(files, courseId);
    throw error;
  }
}

function isTranscoding({ revision }: AuthoredCourse): boolean {
  const { lastFinishedId } = useUploadStore.getState();
  return listLessons(revision).some(
    ({ video }) =>
      video?.mediaState === 'processing' ||
      (video?.mediaState === 'uploading' && video.id === lastFinishedId),
  );
}

/** Loads every page, since the dashboard orders by state and the server by age. */
export function useAuthoredCourses() {
  const query = useInfiniteQuery({
    ...useInstructorQueryOptions(),
    ...cursorPagination,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      listAuthoredCourses({ cursor: pageParam, limit: MAX_PAGE_SIZE }, { signal }),
  });
  const { fetchNextPage } = query;
  const pageCount = query.data?.pages.length;
  const shouldFetchNextPage = query.hasNextPage && query.isSuccess && query.fetchStatus === 'idle';
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, pageCount, fetchNextPage]);
  return query;
}

export function useAuthoredCourse(courseId: string) {
  const { files } = useServices();
  return useQuery({
    ...useInstructorQueryOptions(),
    queryKey: getCourseKey(courseId),
    queryFn: ({ signal }) => fetchAuthoredCourse(files, courseId, signal),
    // A reviewer may have decided since the last visit.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data && isTranscoding(state.data) ? TRANSCODE_POLL_INTERVAL_MS : false,
  });
}

export function useCreateCourse() {
  const [id] = useState(randomUUID);
  const { uploadPhotos, deletePhotoFiles } = useFormPhotos('thumbnail');
  return useMutation({
    mutationFn: async ({ photos, ...fields }: CourseInput) => {
      const [thumbnailPhotoId] = await uploadPhotos(photos);
      const details = { ...fields, thumbnailPhotoId };
      const course = await createCourse({ id, details });
      await cacheAuthoredCourse(course);
      // After a lost response the server returns the first attempt's details, which may have changed since.
      setDraftContent(course, { details, modules: [] });
      setFormDraft('newCourse', undefined);
      deletePhotoFiles(photos);
      return course;
    },
    // After a lost response the course may exist.
    onError: () => void invalidateAuthoredCourses(),
  });
}

export function useSubmitCourse(courseId: string) {
  return useMutation({
    mutationFn: () => submitCourse(courseId),
    onSuccess: cacheAuthoredCourse,
    onError: invalidateAuthoredCourses,
  });
}

export function useWithdrawCourse(courseId: string) {
  return useMutation({
    mutationFn: () => withdrawCourse(courseId),
    onSuccess: async (course) => {
      await cacheAuthoredCourse(course);
      // Edits that were refused during the review can be saved now.
      updateDraft(courseId, { refusal: undefined });
    },
    onError: invalidateAuthoredCourses,
  });
}

export function useUnlistCourse(courseId: string) {
  return useMutation({
    mutationFn: () => unlistCourse(courseId),
    onSuccess: async (course) => {
      await cacheAuthoredCourse(course);
      void invalidateCourse(courseId);
      void invalidateCourseLists();
    },
  });
}

/** Discards the open revision with its local edits and uploads. A course that was never live is deleted. */
export function useDiscardCourse(courseId: string, hasLiveRevision: boolean) {
  const { files } = useServices();
  return useMutation({
    mutationFn: () => discardCourseDraft(courseId),
    onSuccess: async () => {
      discardLocalChanges(files, courseId);
      await queryClient.invalidateQueries({ queryKey: hasLiveRevision ? ROOT_KEY : LIST_KEY });
    },
  });
}
