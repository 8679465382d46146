// A paged list of course cards, optionally with the first one featured.
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CourseSummaryPage } from '../../api/generated';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { CourseCard } from './CourseCard';

// Each row drawn ahead downloads its thumbnail. FlashList doubles this, to about two rows.
const DRAW_DISTANCE = 125;

interface CourseListProps {
  query: UseInfiniteQueryResult<InfiniteData<CourseSummaryPage>>;
  emptyState: ReactNode;
  hasFeaturedCard?: boolean;
}

export function CourseList({ query, emptyState, hasFeaturedCard = false }: CourseListProps) {
  const isFeatured = (index: number) => hasFeaturedCard && index === 0;
  return (
    <PagedList
      query={query}
      keyExtractor={(course) => course.id}
      getItemType={(_course, index) => (isFeatured(index) ? 'featured' : 'row')}
      renderItem={({ item, index }) => <CourseCard course={item} isFeatured={isFeatured(index)} />}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      hasOfflineBanner={false}
      emptyState={emptyState}
      skeleton={
        <View>
          {hasFeaturedCard && <Skeleton className="mx-4 -mb-1 mt-3 h-64 rounded-card" />}
          <ListSkeleton />
        </View>
      }
    />
  );
}
