// RefreshControl props for a refetch. The spinner shows for a pull only, not for background refetches.
import { useState } from 'react';

import { checkReachability } from '../api/reachability';
import { getIsOffline, useIsOffline } from '../stores/connectivityStore';
import { showToast } from '../stores/toastStore';
import { useColors } from './useColors';
import { useErrorMessage } from './useErrorMessage';

/** A query's `refetch`, or a function that awaits several. */
export type Refetch = () => Promise<unknown>;

function findRefetchError(result: unknown): unknown {
  if (Array.isArray(result)) return result.map(findRefetchError).find(Boolean);
  return result instanceof Object && 'error' in result ? result.error : undefined;
}

export function usePullToRefresh(refetch: Refetch) {
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const error = findRefetchError(await (getIsOffline() ? checkReachability() : refetch()));
    setIsRefreshing(false);
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return {
    // A refetch pauses when the connection drops, and would keep the spinner until it returns.
    refreshing: isRefreshing && !isOffline,
    onRefresh: () => void refresh(),
    colors: [colors.primary],
    tintColor: colors.primary,
    progressBackgroundColor: colors.surface,
  };
}
