// An overdue thread for a reviewer, with the button that calls its instructor.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OverdueThread } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatPhone } from '../../../utils/phone';
import { joinMetadata } from '../../../utils/text';
import { DeadlineBadge } from '../DeadlineBadge';

export function OverdueCard({ thread, instructorPhone }: OverdueThread) {
  const { t } = useTranslation(['questions', 'common']);
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { name } = thread.instructor;
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="metadata">{formatPhone(instructorPhone)}</Text>
            <DeadlineBadge dueAt={thread.dueAt} />
          </View>
        </View>
      </View>
      <View className="gap-0.5">
        <Text numberOfLines={2}>{thread.excerpt || t('common:photo')}</Text>
        <Text variant="metadata" numberOfLines={1}>
          {joinMetadata(thread.learner.name, thread.courseTitle)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('overdue.read')}
          variant="neutral"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
        <Button
          label={t('overdue.call')}
          accessibilityLabel={t('overdue.callLabel', { name })}
          icon="call"
          variant="tonal"
          size="compact"
          className="flex-1"
          onPress={() => openUrl(`tel:${instructorPhone}`)}
        />
      </View>
    </Card>
  );
}
