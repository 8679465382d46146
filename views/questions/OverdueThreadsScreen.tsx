// The reviewers' list of questions that have waited over 48 hours, oldest first.
import { useTranslation } from 'react-i18next';

import { EmptyQueueState } from '../../components/EmptyQueueState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOverdueThreads } from '../../hooks/useThreads';
import { OverdueCard } from './inbox/OverdueCard';

export function OverdueThreadsScreen() {
  const { t } = useTranslation('questions');
  const query = useOverdueThreads();
  return (
    <Screen header={<ScreenHeader title={t('overdue.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ thread }) => thread.id}
        renderItem={({ item }) => <OverdueCard {...item} />}
        skeleton={<ListSkeleton leading="avatar" />}
        emptyState={
          <EmptyQueueState
            illustration="done"
            title={t('overdue.emptyTitle')}
            message={t('overdue.emptyMessage')}
            query={query}
          />
        }
      />
    </Screen>
  );
}
