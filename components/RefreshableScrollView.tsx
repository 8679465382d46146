// Scrolling screen content with pull to refresh.
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { type Refetch, usePullToRefresh } from '../hooks/usePullToRefresh';

interface RefreshableScrollViewProps {
  onRefresh: Refetch;
  /** Replaces the default margins and gap. */
  contentClassName?: string;
  children: ReactNode;
}

export function RefreshableScrollView({
  onRefresh,
  contentClassName = 'gap-4 px-4 pb-6 pt-2',
  children,
}: RefreshableScrollViewProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow ${contentClassName}`}
    >
      {children}
    </ScrollView>
  );
}
