// The one button beside a queued upload: pause, resume, try again, or allow mobile data.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { retryUpload, useUploadActivity } from '../../../hooks/useUploads';
import { type QueuedUpload, updateUpload } from '../../../stores/uploadStore';
import { formatBytes } from '../../../utils/numbers';

interface UploadControlProps {
  upload: QueuedUpload;
  /** Receives the ID of the upload after a retry, which may have changed it. */
  onRetry?: (videoId: string) => void;
}

export function UploadControl({ upload, onRetry }: UploadControlProps) {
  const { t } = useTranslation('instructor');
  const activity = useUploadActivity(upload);
  const [isConfirming, setIsConfirming] = useState(false);

  function restartUpload() {
    const videoId = retryUpload(upload);
    onRetry?.(videoId);
  }

  function allowMobileData() {
    setIsConfirming(false);
    updateUpload(upload.id, { allowsMobileData: true });
  }

  switch (activity) {
    case 'failed':
      return (
        <IconButton
          icon="refresh"
          variant="tonal"
          accessibilityLabel={t('upload.retry')}
          onPress={restartUpload}
        />
      );
    case 'paused':
      return (
        <IconButton
          icon="play"
          variant="tonal"
          accessibilityLabel={t('upload.resume')}
          onPress={() => updateUpload(upload.id, { isPaused: false })}
        />
      );
    case 'waitingForWifi':
      return (
        <>
          <IconButton
            icon="cellular"
            variant="tonal"
            accessibilityLabel={t('upload.useMobileData')}
            onPress={() => setIsConfirming(true)}
          />
          <ConfirmSheet
            isVisible={isConfirming}
            title={t('upload.useMobileDataTitle')}
            message={t('upload.dataCost', { size: formatBytes(upload.file.sizeBytes - upload.sentBytes) })}
            confirmLabel={t('upload.useMobileData')}
            cancelLabel={t('upload.waitForWifi')}
            onConfirm={allowMobileData}
            onClose={() => setIsConfirming(false)}
          />
        </>
      );
    default:
      return (
        <IconButton
          icon="pause"
          variant="tonal"
          accessibilityLabel={t('upload.pause')}
          onPress={() => updateUpload(upload.id, { isPaused: true })}
        />
      );
  }
}
