// Describes lessons, shorts and uploaded videos to the player. A signed URL is reused until it is about to
// expire, because the player's cache is keyed by URL.
import type { Clip } from '../services/playbackController';
import { getLessonPlayback, getShortPlayback, getVideoPlayback } from './generated';
import { queryClient } from './queryClient';

// A URL is valid for an hour. Its age is used, not `expiresAt`, because phone clocks are often hours off.
const URL_REUSE_DURATION_MS = 59 * 60_000;
const PLAYBACK_REQUESTS = { lesson: getLessonPlayback, short: getShortPlayback, video: getVideoPlayback };

export function createClip(
  kind: keyof typeof PLAYBACK_REQUESTS,
  { id, durationSec }: { id: string; durationSec: number },
  startPositionSec = 0,
): Clip {
  const fetchPlayback = (isRenewal: boolean) =>
    queryClient.fetchQuery({
      queryKey: ['playback', kind, id],
      queryFn: () => PLAYBACK_REQUESTS[kind](id),
      staleTime: isRenewal ? 0 : URL_REUSE_DURATION_MS,
      networkMode: 'always',
      meta: { persist: kind === 'lesson' },
    });
  return { id, durationSec, startPositionSec, fetchPlayback };
}
