// The Shorts tab: a vertical feed with one short per page.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { flattenPages } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { useShorts } from '../../hooks/useShorts';
import { useOpenCatalog } from '../catalog/useOpenCatalog';
import { ShortPage } from './ShortPage';
import { ShortSkeleton } from './ShortSkeleton';
import { useShortPlayers } from './useShortPlayers';

const PREFETCH_PAGE_COUNT = 3;
// Only the next short downloads its poster ahead.
const DRAW_DISTANCE = 100;

export function ShortsScreen() {
  const { t } = useTranslation('shorts');
  const openCatalog = useOpenCatalog();
  const query = useShorts();
  const shorts = useMemo(() => flattenPages(query.data), [query.data]);
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  const [scrollIndex, setScrollIndex] = useState(0);
  const activeIndex = Math.max(0, Math.min(scrollIndex, shorts.length - 1));
  const getController = useShortPlayers(shorts, activeIndex);

  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-1"
        // A hidden screen reports no height.
        onLayout={({ nativeEvent }) => setPageHeight((height) => nativeEvent.layout.height || height)}
      >
        <PagedList
          query={query}
          testID="shorts-feed"
          keyExtractor={(short) => short.id}
          renderItem={({ item, index }) => (
            <ShortPage
              short={item}
              height={pageHeight}
              controller={getController(index)}
              isActive={index === activeIndex}
            />
          )}
          drawDistance={DRAW_DISTANCE}
          pagingEnabled
          decelerationRate="fast"
          showsVerticalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            setScrollIndex(
              Math.round(nativeEvent.contentOffset.y / nativeEvent.layoutMeasurement.height) || 0,
            )
          }
          onEndReachedThreshold={PREFETCH_PAGE_COUNT}
          contentContainerStyle={undefined}
          ItemSeparatorComponent={undefined}
          hasOfflineBanner={false}
          skeleton={<ShortSkeleton />}
          emptyState={
            <EmptyState
              illustration="video"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), variant: 'tonal', onPress: openCatalog }}
            />
          }
        />
      </View>
      {/* The banner lies over the feed, because a change of height would move its pages. */}
      <View className="absolute inset-x-0 top-0">{query.data && <OfflineBanner />}</View>
    </View>
  );
}
