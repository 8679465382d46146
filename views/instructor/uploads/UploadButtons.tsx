// The buttons that start an upload. Off Wi-Fi they state the cost in mobile data and offer to wait.
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useIsOnWifi } from '../../../stores/connectivityStore';
import { formatBytes } from '../../../utils/numbers';

interface UploadButtonsProps {
  sizeBytes: number;
  onUpload: (allowsMobileData: boolean) => void;
}

export function UploadButtons({ sizeBytes, onUpload }: UploadButtonsProps) {
  const { t } = useTranslation('instructor');
  const isOnWifi = useIsOnWifi();
  const size = formatBytes(sizeBytes);
  return (
    <>
      {!isOnWifi && <Notice tone="warning" icon="cellular" message={t('upload.dataCost', { size })} />}
      <Button
        label={t('upload.start', { size })}
        icon="cloud-upload-outline"
        onPress={() => onUpload(!isOnWifi)}
      />
      {!isOnWifi && (
        <Button
          label={t('upload.waitForWifi')}
          icon="wifi"
          variant="neutral"
          onPress={() => onUpload(false)}
        />
      )}
    </>
  );
}
