// The length and size of a picked video, with a way to remove it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { discardKeptVideo } from '../../../hooks/usePickedVideos';
import { useServices } from '../../../hooks/useServices';
import type { KeptVideo } from '../../../stores/pickedVideoStore';
import { formatClock } from '../../../utils/duration';
import { formatBytes } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';

export function PickedVideoCard({ video }: { video: KeptVideo }) {
  const { t } = useTranslation('instructor');
  const { files } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<Illustration name="video" size={48} />}
        title={t('video.picked')}
        titleWeight="semibold"
        subtitle={joinMetadata(
          video.durationSec > 0 && formatClock(video.durationSec),
          formatBytes(video.file.sizeBytes),
        )}
        trailing={
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('video.remove')}
            onPress={() => setIsConfirming(true)}
            className="-mr-2"
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('video.removeTitle')}
        message={t('video.removeMessage')}
        confirmLabel={t('video.remove')}
        onConfirm={() => discardKeptVideo(files, video)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
