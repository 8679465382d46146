// The pinned input of a thread. It alone subscribes to the draft, so a keystroke renders nothing else.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { PhotoPickerSheet } from '../../../components/PhotoPickerSheet';
import { Text } from '../../../components/Text';
import { useColors } from '../../../hooks/useColors';
import { hasContent, queueReply, updateDraft, useDraft } from '../../../stores/messageStore';
import { playTapHaptic } from '../../../utils/haptics';
import { DraftPhoto } from './DraftPhoto';
import { useLengthError } from './useLengthError';

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation('questions');
  const colors = useColors();
  const draft = useDraft(threadId);
  const lengthError = useLengthError(draft.text);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function sendDraft() {
    if (queueReply(threadId)) playTapHaptic();
  }

  return (
    <>
      {draft.photo && (
        <DraftPhoto file={draft.photo} onRemove={() => updateDraft(threadId, { photo: undefined })} />
      )}
      {lengthError && (
        <Text variant="metadata" color="error" role="alert">
          {lengthError}
        </Text>
      )}
      <View className="-ml-3 flex-row items-end">
        <IconButton
          icon="image"
          accessibilityLabel={t('composer.addPhoto')}
          onPress={() => setIsPickerVisible(true)}
        />
        <View className="flex-1 flex-row items-end rounded-sheet border border-outline">
          <TextInput
            multiline
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            value={draft.text}
            onChangeText={(text) => updateDraft(threadId, { text })}
            className="max-h-32 min-w-0 flex-1 self-center py-3 pl-4 font-regular text-[16px] text-on-surface outline-none"
          />
          <IconButton
            icon="arrow-up"
            variant="solid"
            accessibilityLabel={t('composer.send')}
            isDisabled={!hasContent(draft) || lengthError !== undefined}
            onPress={sendDraft}
          />
        </View>
      </View>
      <PhotoPickerSheet
        isVisible={isPickerVisible}
        onPick={(photo) => updateDraft(threadId, { photo })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
