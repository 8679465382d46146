// A sheet that takes a photo from the camera or the gallery, and keeps it on the phone.
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import type { StoredFile } from '../services/files';
import type { PickedPhoto } from '../services/mediaPicker';
import { BottomSheet } from './BottomSheet';
import { MediaSourceOptions } from './MediaSourceOptions';

interface PhotoPickerSheetProps {
  isVisible: boolean;
  /** The caller deletes `file` once it has been sent or removed. */
  onPick: (file: StoredFile) => void;
  onClose: () => void;
}

export function PhotoPickerSheet({ isVisible, onPick, onClose }: PhotoPickerSheetProps) {
  const { t } = useTranslation('media');
  const { files, mediaPicker } = useServices();

  async function keepPhoto(photo: PickedPhoto) {
    onPick(await files.keepFile(photo.uri));
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('photo.title')} onClose={onClose}>
      <MediaSourceOptions mediaType="photo" pickMedia={mediaPicker.pickPhoto} onPick={keepPhoto} />
    </BottomSheet>
  );
}
