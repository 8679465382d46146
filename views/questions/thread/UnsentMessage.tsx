// A message that is still on the phone, with the reason.
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useStoredFileUri } from '../../../hooks/useStoredFileUri';
import type { QueuedMessage } from '../../../stores/messageStore';
import { useQueueStatus } from '../useQueueStatus';
import { LessonReference } from './LessonReference';
import { MessageBubble } from './MessageBubble';
import { RefusedMessageActions } from './RefusedMessageActions';

export function UnsentMessage({ message }: { message: QueuedMessage }) {
  const { question, refusal } = message;
  const status = useQueueStatus(message);
  const photoUri = useStoredFileUri(message.photo);
  const color = refusal ? 'error' : 'onSurfaceVariant';
  return (
    <MessageBubble
      text={message.text}
      photo={message.photo && { smallUrl: photoUri, largeUrl: photoUri }}
      lessonReference={
        question?.lesson && <LessonReference courseId={question.courseId} lesson={question.lesson} />
      }
    >
      <View className="max-w-full flex-row gap-1">
        <Icon name={refusal ? 'alert-circle' : 'time-outline'} size={16} color={color} />
        <Text variant="metadata" color={color} role={refusal && 'alert'} className="shrink">
          {status}
        </Text>
      </View>
      {refusal && <RefusedMessageActions message={message} />}
    </MessageBubble>
  );
}
