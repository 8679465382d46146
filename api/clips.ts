// Describes lessons, shorts and uploaded videos to the player. A signed URL is reused until it is about to
// expire, because the player's cache is keyed by URL.
import type { Clip } from '../services/playbackController';
import { getLessonPlayback, getShortPlayback, getVideoPlayback } from './generated';
import { queryClient } from './queryClient';

const EXPIRY_MARGIN_MS = 60_000;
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
      staleTime: ({ state }) =>
        isRenewal || !state.data
          ? 0
          : Math.max(0, Date.parse(state.data.expiresAt) - EXPIRY_MARGIN_MS - state.dataUpdatedAt),
      networkMode: 'always',
      meta: { persist: kind === 'lesson' },
    });
  return { id, durationSec, startPositionSec, fetchPlayback };
}
