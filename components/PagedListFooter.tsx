// The end of a paged list: a spinner while the next page loads, or its failure with Retry.
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export function PagedListFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.isFetchingNextPage) {
    return (
      <View className="py-5">
        <Spinner />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="error"
      className="mt-3"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.fetchNextPage() }}
    />
  );
}
