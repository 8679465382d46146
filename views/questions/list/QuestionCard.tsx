// The card of one question in a learner's list. Pressing it opens the thread.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

interface QuestionCardProps {
  threadId: string;
  /** Empty for a question that is only a photo. */
  text: string;
  metadata: string;
  /** The status line. */
  children: ReactNode;
}

export function QuestionCard({ threadId, text, metadata, children }: QuestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-0.5 p-3.5" onPress={() => navigation.navigate('Thread', { threadId })}>
      <Text variant="label" numberOfLines={2}>
        {text || t('photo')}
      </Text>
      <Text variant="metadata" numberOfLines={1}>
        {metadata}
      </Text>
      <View className="mt-2 flex-row flex-wrap items-center gap-2">{children}</View>
    </Card>
  );
}
