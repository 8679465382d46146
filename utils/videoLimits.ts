// The server's limits on a source video, checked on the phone before any byte is sent.
import type { VideoKind } from '../api/generated';
import { MAX_LESSON_DURATION_SEC, MAX_SHORT_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '../constants/limits';

export const MAX_VIDEO_DURATION_SEC: Record<VideoKind, number> = {
  lesson: MAX_LESSON_DURATION_SEC,
  short: MAX_SHORT_DURATION_SEC,
};

// A recording that the camera stops at the limit is slightly longer. The server allows the same.
const DURATION_TOLERANCE_SEC = 0.5;

export type VideoViolation = 'empty' | 'tooLarge' | 'tooLong';

export function findVideoViolation(
  kind: VideoKind,
  video: { sizeBytes: number; durationSec: number },
): VideoViolation | undefined {
  if (video.sizeBytes === 0) return 'empty';
  if (video.sizeBytes > MAX_VIDEO_SIZE_BYTES) return 'tooLarge';
  if (video.durationSec > MAX_VIDEO_DURATION_SEC[kind] + DURATION_TOLERANCE_SEC) return 'tooLong';
  return undefined;
}
