// The summary line of a queued item, with how long it has waited.
import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

interface QueueRowProps {
  title: string;
  subtitle: string;
  submittedAt: string;
  leading?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function QueueRow({ submittedAt, ...rowProps }: QueueRowProps) {
  const { formatRoughDuration } = useFormatters();
  const waitSec = Math.max(0, (useNow() - Date.parse(submittedAt)) / 1000);
  return (
    <ListRow
      {...rowProps}
      titleWeight="bold"
      trailing={<Text variant="metadata">{formatRoughDuration(waitSec)}</Text>}
    />
  );
}
