// When the answer to a waiting thread is due, in red once that has passed.
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getDeadline } from '../../utils/deadline';

export function DueTime({ dueAt, className }: { dueAt: string; className?: string }) {
  const { t } = useTranslation('questions');
  const { formatDate } = useFormatters();
  const isOverdue = getDeadline(dueAt, useNow()).urgency === 'overdue';
  // A weekday alone would be ambiguous for a deadline that passed long ago.
  const time = formatDate(dueAt, isOverdue ? 'dateTime' : 'weekdayTime');
  return (
    <Text variant="metadata" color={isOverdue ? 'error' : undefined} className={className}>
      {t(isOverdue ? 'deadline.late' : 'deadline.due', { time })}
    </Text>
  );
}
