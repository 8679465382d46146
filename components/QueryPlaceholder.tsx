// What a screen shows while its query has no data: the offline state, the error, or the skeleton.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '../stores/connectivityStore';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineState } from './OfflineState';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
}

export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const isOffline = useIsOffline();
  if (isOffline) return <OfflineState />;
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
