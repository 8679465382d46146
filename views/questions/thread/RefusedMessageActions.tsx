// What the user can do with a message that the server refused: delete it, edit it or send it again.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { discardQueuedMessage, type QueuedMessage, updateQueuedMessage } from '../../../stores/messageStore';
import { EditMessageSheet } from './EditMessageSheet';

export function RefusedMessageActions({ message }: { message: QueuedMessage }) {
  const { t } = useTranslation(['questions', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  function deleteMessage() {
    discardQueuedMessage(message);
    if (message.question) navigation.goBack();
  }

  return (
    <View className="mt-1 max-w-full flex-row items-center gap-1">
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('common:actions.delete')}
        onPress={() => setOpenSheet('delete')}
      />
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('common:actions.edit')}
        onPress={() => setOpenSheet('edit')}
      />
      <Button
        label={t('message.sendAgain')}
        variant="tonal"
        size="compact"
        className="shrink"
        onPress={() => updateQueuedMessage(message.id, { refusal: undefined })}
      />
      {openSheet === 'edit' && <EditMessageSheet message={message} onClose={closeSheet} />}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        title={t('message.deleteTitle')}
        message={t(message.question ? 'message.deleteQuestionMessage' : 'message.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteMessage}
        onClose={closeSheet}
      />
    </View>
  );
}
