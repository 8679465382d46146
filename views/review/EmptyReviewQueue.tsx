// What a queue shows when nothing waits in it.
import { useTranslation } from 'react-i18next';

import { EmptyQueueState } from '../../components/EmptyQueueState';
import type { ReviewSubject } from '../../hooks/useReview';

interface EmptyReviewQueueProps {
  subject: ReviewSubject;
  query: { isFetching: boolean; refetch: () => Promise<unknown> };
}

export function EmptyReviewQueue({ subject, query }: EmptyReviewQueueProps) {
  const { t } = useTranslation('review');
  return (
    <EmptyQueueState
      illustration="done"
      title={t(`${subject}.empty`)}
      message={t('emptyMessage')}
      query={query}
    />
  );
}
