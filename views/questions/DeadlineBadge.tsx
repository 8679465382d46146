// The time that an instructor has left to answer: amber in the last 12 hours, red once overdue.
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getDeadline } from '../../utils/deadline';

const STYLES = {
  normal: { tone: 'info', icon: 'time' },
  dueSoon: { tone: 'warning', icon: 'time' },
  overdue: { tone: 'error', icon: 'alert-circle' },
} as const;

export function DeadlineBadge({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation('questions');
  const { formatRoughDuration } = useFormatters();
  const { urgency, distanceSec } = getDeadline(dueAt, useNow());
  const duration = formatRoughDuration(distanceSec);
  const label = t(urgency === 'overdue' ? 'deadline.overdue' : 'deadline.left', { duration });
  return <Badge label={label} {...STYLES[urgency]} />;
}
