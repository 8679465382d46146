// Edits a refused message in place. Each change is saved, so closing the sheet loses nothing.
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { TextInput } from '../../../components/TextInput';
import {
  hasContent,
  type QueuedMessage,
  replaceQueuedPhoto,
  updateQueuedMessage,
} from '../../../stores/messageStore';
import { PhotoAttachment } from '../composer/PhotoAttachment';
import { useLengthError } from '../composer/useLengthError';

export function EditMessageSheet({ message, onClose }: { message: QueuedMessage; onClose: () => void }) {
  const { t } = useTranslation('questions');
  const lengthError = useLengthError(message.text);
  const saveChange = (change: Partial<QueuedMessage>) => updateQueuedMessage(message.id, change);
  return (
    <BottomSheet isVisible title={t('message.editTitle')} onClose={onClose}>
      <Field label={t('message.editLabel')} error={lengthError}>
        <TextInput
          multiline
          aria-label={t('message.editLabel')}
          hasError={lengthError !== undefined}
          defaultValue={message.text}
          onChangeText={(text) => saveChange({ text })}
        />
      </Field>
      <PhotoAttachment photo={message.photo} onChange={(photo) => replaceQueuedPhoto(message.id, photo)} />
      <Button
        label={t('message.sendAgain')}
        isDisabled={!hasContent(message) || lengthError !== undefined}
        onPress={() => saveChange({ refusal: undefined })}
      />
    </BottomSheet>
  );
}
