// What a queue shows when nothing waits in it.
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { ReviewSubject } from '../../hooks/useReview';

interface QueueEmptyStateProps {
  subject: ReviewSubject;
  query: { isFetching: boolean; refetch: () => Promise<unknown> };
}

export function QueueEmptyState({ subject, query }: QueueEmptyStateProps) {
  const { t } = useTranslation('review');
  return (
    <EmptyState
      illustration="done"
      title={t(`${subject}.empty`)}
      message={t('emptyMessage')}
      action={{
        label: t('checkAgain'),
        variant: 'tonal',
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
