// All of the instructor's shorts, with those that are still uploading first.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuthoredShorts, useQueuedShortIds } from '../../hooks/useAuthoredShorts';
import { AuthoredShortRow } from './shorts/AuthoredShortRow';
import { QueuedShortRow } from './shorts/QueuedShortRow';

export function AuthoredShortsScreen({ navigation }: RootScreenProps<'AuthoredShorts'>) {
  const { t } = useTranslation('instructor');
  const query = useAuthoredShorts();
  const queuedIds = useQueuedShortIds(query.data);
  const queuedShorts = (
    <ListGroup className="mb-3">
      {queuedIds.map((id) => (
        <QueuedShortRow key={id} uploadId={id} />
      ))}
    </ListGroup>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('shorts.yours')} />}
      footer={
        <Button label={t('shorts.new')} icon="videocam" onPress={() => navigation.navigate('NewShort')} />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(short) => short.id}
        header={queuedIds.length > 0 ? queuedShorts : undefined}
        emptyState={
          queuedIds.length === 0 && (
            <EmptyState
              illustration="video"
              title={t('shorts.emptyTitle')}
              message={t('shorts.emptyMessage')}
            />
          )
        }
        renderItem={({ item }) => (
          <Card>
            <AuthoredShortRow key={item.id} short={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
