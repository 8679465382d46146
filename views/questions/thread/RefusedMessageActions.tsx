// What the user can do with a message that the server refused: delete it, edit it or send it again.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { discardQueuedMessage, type QueuedMessage, updateQueuedMessage } from '../../../stores/messageStore';
import { DeleteUnsentButton } from './DeleteUnsentButton';
import { EditMessageSheet } from './EditMessageSheet';

export function RefusedMessageActions({ message }: { message: QueuedMessage }) {
  const { t } = useTranslation(['questions', 'common']);
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const canResend = message.refusal !== 'thread_closed' && message.refusal !== 'instructor_unavailable';

  function deleteMessage() {
    discardQueuedMessage(message);
    if (message.question) navigation.goBack();
  }

  return (
    <View className="mt-1 max-w-full flex-row items-center gap-1">
      <DeleteUnsentButton
        warning={t(message.question ? 'message.deleteQuestionMessage' : 'message.deleteMessage')}
        onDelete={deleteMessage}
      />
      {canResend && (
        <>
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('common:actions.edit')}
            onPress={() => setIsEditing(true)}
          />
          <Button
            label={t('message.sendAgain')}
            variant="tonal"
            size="compact"
            className="shrink"
            onPress={() => updateQueuedMessage(message.id, { refusal: undefined })}
          />
        </>
      )}
      {isEditing && <EditMessageSheet message={message} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
