// Stands in for the native side of expo-video, whose bundled mock emits no status or time events.
import { waitFor } from '@testing-library/react-native';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoSourceObject,
} from 'expo-video';

export function emitStatus(player: VideoPlayer, status: VideoPlayerStatus): void {
  player.emit('statusChange', { status });
}

export function emitPosition(player: VideoPlayer, currentTime: number): void {
  player.emit('timeUpdate', {
    currentTime,
    bufferedPosition: currentTime,
    currentLiveTimestamp: null,
    currentOffsetFromLive: null,
  });
}

/** Records, from now on, every URL that any player is given. */
export function recordVideoLoads() {
  const playerPrototype: VideoPlayer = Object.getPrototypeOf(createVideoPlayer(null));
  const spy = jest.spyOn(playerPrototype, 'replaceAsync').mockClear();
  const listLoads = () =>
    spy.mock.calls.flatMap(([source], index) =>
      source
        ? [{ url: (source as VideoSourceObject).uri, player: spy.mock.contexts[index] as VideoPlayer }]
        : [],
    );

  /** Resolves to the player that has loaded `url`, once it plays. */
  const findPlayingPlayer = (url: string) =>
    waitFor(() => {
      const player = listLoads().findLast((load) => load.url === url)?.player;
      if (!player?.playing) throw new Error(`no player is playing ${url}`);
      return player;
    });

  return { listLoads, listUrls: () => listLoads().map(({ url }) => url), findPlayingPlayer };
}
