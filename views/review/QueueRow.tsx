// The summary of a queued item, with how long it has waited.
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const ROW_CLASSES = 'flex-row items-center gap-3 px-3.5 py-2.5';

interface QueueRowProps {
  title: string;
  subtitle: string;
  submittedAt: string;
  leading?: ReactNode;
  /** Undefined for the open item, whose text is never cut. */
  onPress?: () => void;
  children?: ReactNode;
}

export function QueueRow({ title, subtitle, submittedAt, leading, onPress, children }: QueueRowProps) {
  const { formatRoughDuration } = useFormatters();
  const waitSec = Math.max(0, (useNow() - Date.parse(submittedAt)) / 1000);
  const numberOfLines = onPress ? 3 : undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text weight="bold" numberOfLines={numberOfLines} className="flex-1">
            {title}
          </Text>
          <Text variant="metadata">{formatRoughDuration(waitSec)}</Text>
        </View>
        <Text variant="metadata" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
        {children}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
