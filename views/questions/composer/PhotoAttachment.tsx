// The photo of a message in a form, or the button that adds one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PhotoPickerSheet } from '../../../components/PhotoPickerSheet';
import type { StoredFile } from '../../../services/files';
import { DraftPhoto } from './DraftPhoto';

interface PhotoAttachmentProps {
  photo: StoredFile | undefined;
  onChange: (photo: StoredFile | undefined) => void;
}

export function PhotoAttachment({ photo, onChange }: PhotoAttachmentProps) {
  const { t } = useTranslation('questions');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      {photo ? (
        <DraftPhoto file={photo} onRemove={() => onChange(undefined)} />
      ) : (
        <Button
          label={t('composer.addPhoto')}
          icon="camera"
          variant="tonal"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <PhotoPickerSheet
        isVisible={isPickerVisible}
        onPick={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
