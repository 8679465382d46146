// Picks a video from the camera or the gallery and keeps it, unless it is over the server's limits.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaSourceOptions } from '../../../components/MediaSourceOptions';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { keepVideo } from '../../../hooks/usePickedVideos';
import { useServices } from '../../../hooks/useServices';
import type { MediaSource, PickedVideo } from '../../../services/mediaPicker';
import { type PickTarget, setRecordingTarget } from '../../../stores/pickedVideoStore';
import { formatClock } from '../../../utils/duration';
import { formatBytes } from '../../../utils/numbers';
import { MAX_VIDEO_DURATION_SEC } from '../../../utils/videoLimits';

export function VideoSourceOptions({ target }: { target: PickTarget }) {
  const { t } = useTranslation('instructor');
  const { files, mediaPicker } = useServices();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  async function pickVideo(source: MediaSource) {
    setRefusalMessage(undefined);
    if (source === 'camera') setRecordingTarget(target);
    try {
      return await mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_SEC[target.kind]);
    } finally {
      setRecordingTarget(undefined);
    }
  }

  async function acceptVideo(video: PickedVideo) {
    const refusal = await keepVideo(files, target, video);
    if (!refusal) return;
    const measurements = { size: formatBytes(refusal.sizeBytes), duration: formatClock(video.durationSec) };
    setRefusalMessage(t(`video.violations.${refusal.violation}`, measurements));
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t(`video.limits.${target.kind}`)}</Text>
      {refusalMessage ? (
        <Notice tone="error" message={refusalMessage} />
      ) : (
        target.kind === 'lesson' && <Notice icon="bulb" message={t('video.longLessonTip')} />
      )}
      <MediaSourceOptions mediaType="video" pickMedia={pickVideo} onPick={acceptVideo} />
    </>
  );
}
