// How long ago something happened. It updates itself, so the list around it does not render again.
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

export function TimeAgo({ instant }: { instant: string }) {
  const { formatTimeAgo } = useFormatters();
  return <Text variant="metadata">{formatTimeAgo(instant, useNow())}</Text>;
}
