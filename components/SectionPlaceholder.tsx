// What one section of a screen shows while its query has no data: offline, the error, or a skeleton.
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../stores/connectivityStore';
import { ListSkeleton } from './ListSkeleton';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface SectionPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
}

export function SectionPlaceholder({ query }: SectionPlaceholderProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  if (isOffline)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('states.offlineMessage')} />;
  if (query.error && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View className="-m-4 h-36">
      <LoadingState>
        <ListSkeleton rowCount={1} />
      </LoadingState>
    </View>
  );
}
