// The line above a thread's first message: when the answer is due, or how long it took.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { DueTime } from '../DueTime';

const LINE_CLASSES = 'py-2 text-center';

export function ThreadDeadline({ thread: { status, askedAt, answeredAt, dueAt } }: { thread: Thread }) {
  const { t } = useTranslation('questions');
  const { formatDate, formatRoughDuration } = useFormatters();
  if (status === 'waiting') return <DueTime dueAt={dueAt} className={LINE_CLASSES} />;
  if (!answeredAt) return null;
  const duration = formatRoughDuration((Date.parse(answeredAt) - Date.parse(askedAt)) / 1000);
  return (
    <Text variant="metadata" className={LINE_CLASSES}>
      {t('deadline.answered', { duration, time: formatDate(dueAt, 'dayMonth') })}
    </Text>
  );
}
