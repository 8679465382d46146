// The empty state of a list that other people fill, whose only action is to fetch it again.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface EmptyQueueStateProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  query: { isFetching: boolean; refetch: () => Promise<unknown> };
}

export function EmptyQueueState({ query, ...content }: EmptyQueueStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      {...content}
      action={{
        label: t('actions.checkAgain'),
        variant: 'tonal',
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
