// A FlashList over an infinite query, with its loading, empty, error and offline states, refresh and paging.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { RefreshControl, View } from 'react-native';

import { flattenPages, type Page } from '../api/pagination';
import { SCREEN_MARGIN } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ListSkeleton } from './ListSkeleton';
import { OfflineBanner } from './OfflineBanner';
import { PagedListFooter } from './PagedListFooter';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RefreshableScrollView } from './RefreshableScrollView';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListHeaderComponent'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyExtractor: (item: Item) => string;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items, and also shows above the empty state. */
  header?: ReactElement;
  hasOfflineBanner?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 };

function ItemGap() {
  return <View className="h-3" />;
}

export function PagedList<Item>({
  query,
  emptyState,
  skeleton = <ListSkeleton />,
  header,
  hasOfflineBanner = true,
  ...listProps
}: PagedListProps<Item>) {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const refreshProps = usePullToRefresh(query.refetch);
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <View className="flex-1">
      {hasOfflineBanner && <OfflineBanner />}
      {items.length === 0 ? (
        <RefreshableScrollView onRefresh={query.refetch} contentClassName="">
          {header && <View style={CONTENT_STYLE}>{header}</View>}
          {emptyState}
        </RefreshableScrollView>
      ) : (
        <FlashList
          data={items}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          // FlashList's default keeps the first visible row still, which hides a row added above it.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          onEndReached={fetchNextPage}
          onEndReachedThreshold={0.5}
          ItemSeparatorComponent={ItemGap}
          ListHeaderComponent={header}
          ListFooterComponent={<PagedListFooter query={query} />}
          {...listProps}
        />
      )}
    </View>
  );
}
