// Picks a video from the camera or the gallery, and refuses one that is over the server's limits.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoKind } from '../../../api/generated';
import { MediaSourceOptions } from '../../../components/MediaSourceOptions';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import type { PickedVideo } from '../../../services/mediaPicker';
import { formatClock } from '../../../utils/duration';
import { formatBytes } from '../../../utils/numbers';
import { findVideoViolation, MAX_VIDEO_DURATION_SEC } from '../../../utils/videoLimits';

export interface CheckedVideo extends PickedVideo {
  sizeBytes: number;
}

interface VideoSourceOptionsProps {
  kind: VideoKind;
  onPick: (video: CheckedVideo) => void;
}

export function VideoSourceOptions({ kind, onPick }: VideoSourceOptionsProps) {
  const { t } = useTranslation('instructor');
  const { files, mediaPicker } = useServices();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  async function checkVideo(pickedVideo: PickedVideo) {
    const video = { ...pickedVideo, sizeBytes: await files.measureFile(pickedVideo.uri) };
    const violation = findVideoViolation(kind, video);
    if (!violation) return onPick(video);
    const measurements = { size: formatBytes(video.sizeBytes), duration: formatClock(video.durationSec) };
    setRefusalMessage(t(`video.violations.${violation}`, measurements));
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t(`video.limits.${kind}`)}</Text>
      {!!refusalMessage && <Notice tone="error" message={refusalMessage} />}
      <MediaSourceOptions
        mediaType="video"
        pickMedia={(source) => mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_SEC[kind])}
        onPick={checkVideo}
      />
    </>
  );
}
