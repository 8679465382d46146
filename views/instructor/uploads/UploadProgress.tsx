// The progress bar of a queued upload, with the time that is left or the reason why it waits.
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUploadActivity } from '../../../hooks/useUploads';
import type { QueuedUpload } from '../../../stores/uploadStore';
import { formatBytes } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import { estimateRemainingMinutes } from '../../../utils/transferRate';

export function UploadProgress({ upload }: { upload: QueuedUpload }) {
  const { t } = useTranslation(['instructor', 'errors']);
  const { formatDuration } = useFormatters();
  const activity = useUploadActivity(upload);
  const { failure, file, sentBytes, bytesPerSec } = upload;

  if (failure) {
    const hasOwnText = failure === 'file_unreadable' || failure === 'upload_closed';
    return (
      <Text variant="metadata" color="error">
        {hasOwnText ? t(`upload.failures.${failure}`) : t(`errors:codes.${failure}`)}
      </Text>
    );
  }

  const remainingMinutes =
    activity === 'uploading' &&
    bytesPerSec &&
    estimateRemainingMinutes(file.sizeBytes - sentBytes, bytesPerSec);
  return (
    <>
      <ProgressBar
        fraction={sentBytes / file.sizeBytes}
        accessibilityLabel={t('upload.activities.uploading')}
        className="my-1"
      />
      <Text variant="metadata">
        {joinMetadata(
          remainingMinutes
            ? t('upload.timeLeft', { time: formatDuration(remainingMinutes * 60) })
            : t(`upload.activities.${activity}`),
          t('upload.sent', { sent: formatBytes(sentBytes), total: formatBytes(file.sizeBytes) }),
        )}
      </Text>
    </>
  );
}
