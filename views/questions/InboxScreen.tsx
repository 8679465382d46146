// Every thread of an instructor's courses, the most urgent first.
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyQueueState } from '../../components/EmptyQueueState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useInboxThreads } from '../../hooks/useThreads';
import { InboxRow } from './inbox/InboxRow';

export function InboxScreen() {
  const { t } = useTranslation('questions');
  const query = useInboxThreads();
  return (
    <Screen header={<ScreenHeader title={t('inbox.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => (
          <Card>
            <InboxRow thread={item} hasCourseTitle />
          </Card>
        )}
        skeleton={<ListSkeleton leading="avatar" />}
        emptyState={
          <EmptyQueueState
            illustration="chat"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            query={query}
          />
        }
      />
    </Screen>
  );
}
