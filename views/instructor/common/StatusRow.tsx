// A row for something that has a state: a title over its metadata and badge, then any detail at full width.
// The badge wraps to its own line on a narrow screen, so that it never squeezes the text.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../constants/theme';

interface StatusRowProps {
  title: string;
  imageUrl: string | undefined;
  metadata: string;
  status: { label: string; tone: Tone };
  /** What went wrong, such as a reviewer's reason. */
  problem?: string;
  onPress: () => void;
  children?: ReactNode;
}

export function StatusRow({ title, imageUrl, metadata, status, problem, onPress, children }: StatusRowProps) {
  return (
    <ListRow
      leading={<RemoteImage url={imageUrl} className="mt-0.5 h-12 w-12 self-start rounded-badge" />}
      title={title}
      titleWeight="semibold"
      numberOfLines={2}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="metadata" className="shrink">
          {metadata}
        </Text>
        <Badge {...status} />
      </View>
      {children}
      {!!problem && (
        <Text variant="metadata" color="error" className="mt-0.5">
          {problem}
        </Text>
      )}
    </ListRow>
  );
}
