// The reviewers' list of questions that have waited over 48 hours, oldest first.
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOverdueThreads } from '../../hooks/threads';
import { OverdueCard } from './inbox/OverdueCard';

export function OverdueThreadsScreen() {
  const { t } = useTranslation('questions');
  return (
    <Screen header={<ScreenHeader title={t('overdue.title')} />}>
      <PagedList
        query={useOverdueThreads()}
        keyExtractor={({ thread }) => thread.id}
        renderItem={({ item }) => <OverdueCard {...item} />}
        skeleton={<ListSkeleton leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="done"
            title={t('overdue.emptyTitle')}
            message={t('overdue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
