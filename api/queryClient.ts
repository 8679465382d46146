// The query cache, and its persistence for offline use. A query opts in with `meta: { persist: true }`.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';

import { accountStorage } from '../stores/storage';
import { hasErrorCode } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

const DAY_MS = 24 * 60 * 60 * 1000;
const PERSISTED_MAX_AGE_MS = 60 * DAY_MS;
const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      // A collected query also leaves the persisted cache.
      gcTime: 7 * DAY_MS,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'no_response', 'service_unavailable'),
    },
    // Offline, a mutation fails with a message. By default it would wait and run later, unannounced.
    mutations: { networkMode: 'always' },
  },
});

function shouldPersistQuery({ meta, state }: Query): boolean {
  // Data stays after a failed refetch, which is when it is needed.
  return (
    meta?.persist === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < PERSISTED_MAX_AGE_MS
  );
}

/** A cache written by another `appVersion` is discarded, since its shapes may differ. */
export function createPersistOptions(appVersion: string) {
  return {
    persister: createAsyncStoragePersister({ storage: accountStorage }),
    buster: appVersion,
    maxAge: PERSISTED_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, shouldDehydrateMutation: () => false },
  };
}
