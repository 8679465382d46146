// The instructor's own shorts: those on the server, and those that wait in the upload queue.
import { type InfiniteData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { type AuthoredShortPage, deleteShort, listAuthoredShorts } from '../api/generated';
import { cursorPagination, flattenPages } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { useUploadStore } from '../stores/uploadStore';
import { TRANSCODE_POLL_INTERVAL_MS, useInstructorQueryOptions } from './useInstructorQueryOptions';
import { invalidateShorts } from './useShorts';

const AUTHORED_SHORTS_KEY = ['authoredShorts'];

export function invalidateAuthoredShorts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: AUTHORED_SHORTS_KEY });
}

export function useAuthoredShorts() {
  return useInfiniteQuery({
    ...useInstructorQueryOptions(),
    ...cursorPagination,
    queryKey: AUTHORED_SHORTS_KEY,
    queryFn: ({ pageParam, signal }) => listAuthoredShorts({ cursor: pageParam }, { signal }),
    refetchInterval: ({ state }) =>
      flattenPages(state.data).some((short) => short.video.mediaState === 'processing') &&
      TRANSCODE_POLL_INTERVAL_MS,
  });
}

/** The uploads of shorts that are not among `savedShorts` yet. */
export function useQueuedShortIds(savedShorts: InfiniteData<AuthoredShortPage> | undefined): string[] {
  const queuedIds = useUploadStore(
    useShallow(({ uploads }) => uploads.filter(({ target }) => target.kind === 'short').map(({ id }) => id)),
  );
  return queuedIds.filter((id) => !flattenPages(savedShorts).some((short) => short.id === id));
}

export function useDeleteShort(shortId: string) {
  return useMutation({
    mutationFn: () => deleteShort(shortId),
    onSuccess: () => Promise.all([invalidateAuthoredShorts(), invalidateShorts()]),
  });
}
