// A queue in which one item is open at a time. A decision opens the item after it.
import type { FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { flattenPages, type Page } from '../../api/pagination';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import type { ReviewSubject } from '../../hooks/useReview';
import { findNextItemId } from '../../utils/reviewQueue';
import { DecisionButtons } from './DecisionButtons';
import { EmptyReviewQueue } from './EmptyReviewQueue';

const SCROLL_MARGIN = 12;

interface ExpandableQueueProps<Item> {
  subject: ReviewSubject;
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  getName: (item: Item) => string;
  /** `onPress` is undefined for the open item. */
  Summary: ComponentType<{ item: Item; onPress: (() => void) | undefined }>;
  Details: ComponentType<{ item: Item }>;
  skeleton?: ReactNode;
}

export function ExpandableQueue<Item extends { id: string; submissionId: string }>({
  subject,
  query,
  getName,
  Summary,
  Details,
  skeleton,
}: ExpandableQueueProps<Item>) {
  const [selectedId, setSelectedId] = useState<string>();
  const items = flattenPages(query.data);
  const selectedIndex = items.findIndex((item) => item.id === selectedId);
  const openItem = items[selectedIndex] ?? items[0];
  const listRef = useRef<FlashListRef<Item>>(null);

  // Opening an item closes another, which would otherwise leave the start of this one off screen.
  useEffect(() => {
    if (selectedIndex >= 0)
      void listRef.current?.scrollToIndex({ index: selectedIndex, viewOffset: -SCROLL_MARGIN });
  }, [selectedId, selectedIndex]);

  function renderItem({ item }: { item: Item }) {
    const isOpen = item.id === openItem?.id;
    return (
      <Card className="py-1">
        <Summary item={item} onPress={isOpen ? undefined : () => setSelectedId(item.id)} />
        {isOpen && (
          // The key keeps a recycled cell from carrying a typed reason to another submission.
          <View key={item.submissionId} className="gap-3 px-3.5 pb-2.5">
            <Details item={item} />
            <DecisionButtons
              subject={subject}
              id={item.id}
              submissionId={item.submissionId}
              name={getName(item)}
              onDecided={() => setSelectedId(findNextItemId(items, item.id))}
            />
          </View>
        )}
      </Card>
    );
  }

  return (
    <PagedList
      ref={listRef}
      query={query}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      skeleton={skeleton}
      emptyState={<EmptyReviewQueue subject={subject} query={query} />}
    />
  );
}
