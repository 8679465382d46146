// The instructor's queued and latest shorts, with a link to all of them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { flattenPages } from '../../../api/pagination';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionPlaceholder } from '../../../components/SectionPlaceholder';
import { useAuthoredShorts, useQueuedShortIds } from '../../../hooks/useAuthoredShorts';
import { EmptySection } from '../common/EmptySection';
import { AuthoredShortRow } from '../shorts/AuthoredShortRow';
import { QueuedShortRow } from '../shorts/QueuedShortRow';

const VISIBLE_SHORT_COUNT = 3;

export function ShortsSection() {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const query = useAuthoredShorts();
  const queuedIds = useQueuedShortIds(query.data);
  const shorts = flattenPages(query.data).slice(0, VISIBLE_SHORT_COUNT);
  const hasShorts = queuedIds.length + shorts.length > 0;
  const seeAllAction = { label: t('shorts.seeAll'), onPress: () => navigation.navigate('AuthoredShorts') };

  return (
    <View className="gap-3">
      <SectionHeader title={t('common:tabs.shorts')} action={hasShorts ? seeAllAction : undefined} />
      {hasShorts && (
        <ListGroup>
          {queuedIds.map((id) => (
            <QueuedShortRow key={id} uploadId={id} />
          ))}
          {shorts.map((short) => (
            <AuthoredShortRow key={short.id} short={short} />
          ))}
        </ListGroup>
      )}
      {!query.data && <SectionPlaceholder query={query} />}
      {query.data && !hasShorts && <EmptySection illustration="video" message={t('shorts.emptyMessage')} />}
    </View>
  );
}
