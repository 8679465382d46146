// The status of a thread, or of a question that the server does not have yet.
import { useTranslation } from 'react-i18next';

import type { ThreadStatus } from '../../api/generated';
import { Badge } from '../../components/Badge';

const STYLES = {
  waiting: { tone: 'warning', icon: 'time' },
  answered: { tone: 'success', icon: 'checkmark' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
  unsent: { tone: 'neutral', icon: 'time-outline' },
  refused: { tone: 'error', icon: 'alert-circle' },
} as const;

export function ThreadStatusBadge({ status }: { status: ThreadStatus | 'unsent' | 'refused' }) {
  const { t } = useTranslation('questions');
  return <Badge label={t(`status.${status}`)} {...STYLES[status]} />;
}
