// The dashboard's view of the inbox: the first few threads that need the instructor.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '../../api/generated';
import { flattenPages } from '../../api/pagination';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { useInboxThreads, useThreadCounts } from '../../hooks/useThreads';
import { InboxRow } from './inbox/InboxRow';

const MAX_ROW_COUNT = 3;

function needsAttention({ status, isUnread }: Thread): boolean {
  return status === 'waiting' || (status === 'answered' && isUnread);
}

function InboxPreview() {
  const { t } = useTranslation('questions');
  const query = useInboxThreads();
  if (!query.data) return <SectionPlaceholder query={query} />;

  const threads = flattenPages(query.data).filter(needsAttention).slice(0, MAX_ROW_COUNT);
  return (
    <ListGroup>
      {threads.map((thread) => (
        <InboxRow key={thread.id} thread={thread} />
      ))}
      {threads.length === 0 && (
        <ListRow icon="checkmark-done" color="onSurfaceVariant" title={t('inbox.allAnswered')} />
      )}
    </ListGroup>
  );
}

export function InboxSection() {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const count = useThreadCounts().data?.inboxCount ?? 0;
  const label = count > 0 ? t('inbox.seeAllCount', { count }) : t('inbox.seeAll');
  return (
    <View className="gap-3">
      <SectionHeader title={t('title')} action={{ label, onPress: () => navigation.navigate('Inbox') }} />
      <InboxPreview />
    </View>
  );
}
