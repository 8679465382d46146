// The screen shown in place of a course that is loading, failed to load or is no longer available.
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useOpenCatalog } from './useOpenCatalog';

/** True also when an earlier copy of the course is still cached. */
export function isCourseUnavailable({ error }: UseQueryResult): boolean {
  return hasErrorCode(error, 'not_found');
}

export function CoursePlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('catalog');
  const openCatalog = useOpenCatalog();

  return (
    <Screen header={<ScreenHeader />}>
      {isCourseUnavailable(query) ? (
        <EmptyState
          illustration="basket"
          tone="warning"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{
            label: t('empty.seeAll'),
            onPress: openCatalog,
          }}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={
            <View>
              <Skeleton className="h-40" />
              <Skeleton className="mx-4 mt-4 h-6 w-3/4 rounded-badge" />
              <Skeleton className="mx-4 mt-3 h-4 w-1/2 rounded-badge" />
              <ListSkeleton leading="avatar" />
            </View>
          }
        />
      )}
    </Screen>
  );
}
