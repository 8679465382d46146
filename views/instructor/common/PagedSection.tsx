// A card of rows over an infinite query, for a screen that has several lists. It pages with Show more.
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { flattenPages, type Page } from '../../../api/pagination';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup';
import { SectionPlaceholder } from '../../../components/SectionPlaceholder';

interface PagedSectionProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedSection<Item>({ query, emptyState, children }: PagedSectionProps<Item>) {
  const { t } = useTranslation('instructor');
  if (!query.data) return <SectionPlaceholder query={query} />;
  const items = flattenPages(query.data);
  if (items.length === 0) return emptyState;
  return (
    <>
      <ListGroup>
        {children(items)}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('showMore')}
            isBusy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </ListGroup>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
    </>
  );
}
