// Every payment that the user has attempted, newest first.
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePurchaseHistory } from '../../hooks/usePurchases';
import { useOpenCatalog } from '../catalog/useOpenCatalog';
import { PurchaseRow } from './PurchaseRow';

export function PurchaseHistoryScreen() {
  const { t } = useTranslation(['checkout', 'library']);
  const openCatalog = useOpenCatalog();
  const query = usePurchaseHistory();

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(purchase) => purchase.id}
        renderItem={({ item }) => <PurchaseRow purchase={item} />}
        skeleton={<ListSkeleton leading="none" />}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('library:empty.action'), onPress: openCatalog }}
          />
        }
      />
    </Screen>
  );
}
