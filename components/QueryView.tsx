// Renders a query's data under the offline banner, or its loading, error or offline state.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from './ListSkeleton';
import { OfflineBanner } from './OfflineBanner';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  hasOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  hasOfflineBanner = true,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      {hasOfflineBanner && <OfflineBanner detail={t('states.savedCopy')} />}
      {children(query.data)}
    </>
  );
}
