// The card of one question in a learner's list. Pressing it opens the thread.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TimeAgo } from '../TimeAgo';

interface QuestionCardProps {
  threadId: string;
  /** Empty for a question that is only a photo. */
  text: string;
  subtitle: string;
  /** Undefined for a question that the server does not have yet. */
  lastMessageAt?: string;
  /** The status line. */
  children: ReactNode;
}

export function QuestionCard({ threadId, text, subtitle, lastMessageAt, children }: QuestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-0.5 p-3.5" onPress={() => navigation.navigate('Thread', { threadId })}>
      <Text variant="label" numberOfLines={2}>
        {text || t('photo')}
      </Text>
      <View className="flex-row gap-3">
        <Text variant="metadata" numberOfLines={1} className="flex-1">
          {subtitle}
        </Text>
        {lastMessageAt !== undefined && <TimeAgo instant={lastMessageAt} />}
      </View>
      <View className="mt-2 flex-row flex-wrap items-center gap-2">{children}</View>
    </Card>
  );
}
