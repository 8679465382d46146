// Drives one expo-video player: loads a clip on the first play, renews a refused URL once, and
// publishes the playback state as a store, so that a tick re-renders only its subscribers.
import type { VideoPlayer, VideoPlayerStatus, VideoSize, VideoSource } from 'expo-video';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { Playback } from '../api/generated';

export interface Clip {
  id: string;
  /** The duration to show until the player reports its own. */
  durationSec: number;
  startPositionSec: number;
  /** Resolves to a signed URL. With `isRenewal`, the URL must not come from a cache. */
  fetchPlayback: (isRenewal: boolean) => Promise<Playback>;
}

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'error';

export interface PlaybackState {
  clipId?: string;
  status: PlaybackStatus;
  positionSec: number;
  durationSec: number;
  speed: number;
  /** Whether the player has buffered a frame of this clip, which can replace the poster. */
  hasFrame: boolean;
  /** Undefined until the player has reported the size of the video. */
  orientation?: 'portrait' | 'landscape';
  /** The error of the URL request. Undefined when the player itself failed. */
  requestError?: unknown;
}

function buildVideoSource({ url, format }: Playback): VideoSource {
  const isHls = format === 'hls';
  return {
    uri: url,
    contentType: isHls ? 'hls' : 'progressive',
    // expo-video cannot cache HLS on iOS.
    useCaching: !isHls || Platform.OS === 'android',
  };
}

export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => ({
    status: 'idle',
    positionSec: 0,
    durationSec: 0,
    speed: 1,
    hasFrame: false,
  }));

  private clip?: Clip;
  private sourceState: 'absent' | 'requested' | 'loaded' = 'absent';
  private isBuffered = false;
  /** Incremented to discard the result of a load that is in flight. */
  private loadSequence = 0;
  /** The position of the error that spent the one automatic renewal. */
  private renewalPositionSec?: number;

  constructor(readonly player: VideoPlayer) {}

  /** Subscribes to the player's events, and returns the function that unsubscribes. */
  attachListeners(): () => void {
    const subscriptions = [
      this.player.addListener('statusChange', ({ status }) => this.handleStatusChange(status)),
      this.player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      this.player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      this.player.addListener('videoTrackChange', ({ videoTrack }) =>
        this.handleSizeChange(videoTrack?.size),
      ),
      this.player.addListener('playToEnd', () => this.handlePlayToEnd()),
    ];
    return () => {
      this.loadSequence += 1;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  /** Selects `clip`, or no clip. Nothing is fetched until `play` or `preload`. */
  setClip(clip: Clip | undefined): void {
    this.stop();
    this.clip = clip;
    this.store.setState({
      clipId: clip?.id,
      positionSec: clip?.startPositionSec ?? 0,
      durationSec: clip?.durationSec ?? 0,
    });
  }

  /** Ends playback and its download, and keeps the position. */
  stop(): void {
    this.pause();
    if (this.sourceState !== 'absent') void this.player.replaceAsync(null);
    this.discardSource();
    this.renewalPositionSec = undefined;
    this.store.setState({ status: 'idle', hasFrame: false });
  }

  /** Buffers the start of the clip without playing it. */
  preload(): void {
    if (this.sourceState === 'absent') void this.loadSource(false);
  }

  play(): void {
    const { status } = this.store.getState();
    if (!this.clip || this.isPlayRequested()) return;
    if (status === 'ended') this.seekTo(0);

    this.store.setState({ status: this.isBuffered ? 'playing' : 'loading' });
    if (this.sourceState === 'loaded') this.player.play();
    else if (this.sourceState === 'absent') void this.loadSource(status === 'error');
  }

  pause(): void {
    if (!this.isPlayRequested()) return;
    this.store.setState({ status: 'paused' });
    this.player.pause();
  }

  togglePlayback(): void {
    if (this.isPlayRequested()) this.pause();
    else this.play();
  }

  seekTo(targetSec: number): void {
    const { status, durationSec } = this.store.getState();
    const positionSec = Math.min(Math.max(targetSec, 0), durationSec);
    this.store.setState({ positionSec, status: status === 'ended' ? 'paused' : status });
    if (this.sourceState === 'loaded') this.player.currentTime = positionSec;
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.store.getState().positionSec + offsetSec);
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    // On iOS, setting the rate of a paused player starts it.
    this.player.playbackRate = speed;
    if (!this.isPlayRequested()) this.player.pause();
  }

  private isPlayRequested(): boolean {
    const { status } = this.store.getState();
    return status === 'loading' || status === 'playing';
  }

  private discardSource(): void {
    this.loadSequence += 1;
    this.sourceState = 'absent';
    this.isBuffered = false;
  }

  private async loadSource(isRenewal: boolean): Promise<void> {
    if (!this.clip) return;
    const { loadSequence } = this;
    this.sourceState = 'requested';
    try {
      const playback = await this.clip.fetchPlayback(isRenewal);
      if (loadSequence !== this.loadSequence) return;
      await this.player.replaceAsync(buildVideoSource(playback));
      if (loadSequence !== this.loadSequence) return;
    } catch (error) {
      if (loadSequence === this.loadSequence) this.failPlayback(error);
      return;
    }

    const { positionSec, speed } = this.store.getState();
    this.sourceState = 'loaded';
    if (positionSec > 0) this.player.currentTime = positionSec;
    this.setSpeed(speed);
    if (this.isPlayRequested()) this.player.play();
  }

  private failPlayback(requestError?: unknown): void {
    this.discardSource();
    if (this.isPlayRequested()) this.store.setState({ status: 'error', requestError });
  }

  // The player reports no HTTP status, so every error is treated as a refused URL.
  private handlePlayerError(): void {
    if (this.renewalPositionSec !== undefined || !this.isPlayRequested()) {
      this.failPlayback();
      return;
    }
    this.renewalPositionSec = this.store.getState().positionSec;
    this.discardSource();
    this.store.setState({ status: 'loading' });
    void this.loadSource(true);
  }

  private handleStatusChange(playerStatus: VideoPlayerStatus): void {
    if (this.sourceState === 'absent' || playerStatus === 'idle') return;
    if (playerStatus === 'error') {
      this.handlePlayerError();
      return;
    }
    this.isBuffered = playerStatus === 'readyToPlay';
    if (this.isBuffered) {
      const { duration } = this.player;
      this.store.setState(duration > 0 ? { hasFrame: true, durationSec: duration } : { hasFrame: true });
    }
    if (this.isPlayRequested()) this.store.setState({ status: this.isBuffered ? 'playing' : 'loading' });
  }

  // The system also pauses and resumes the player, for example around a phone call.
  private handlePlayingChange(isPlaying: boolean): void {
    if (this.sourceState !== 'loaded') return;
    const { status } = this.store.getState();
    if (status === 'playing' && !isPlaying) this.store.setState({ status: 'paused' });
    if (status === 'paused' && isPlaying && this.isBuffered) this.store.setState({ status: 'playing' });
  }

  private handleTimeUpdate(positionSec: number): void {
    // Events are asynchronous: until the source is loaded, they describe the previous one.
    if (this.sourceState !== 'loaded' || this.store.getState().status !== 'playing') return;
    // Playback counts as resumed only away from the error, or a damaged segment would renew forever.
    if (this.renewalPositionSec !== undefined && Math.abs(positionSec - this.renewalPositionSec) >= 1) {
      this.renewalPositionSec = undefined;
    }
    this.store.setState({ positionSec });
  }

  private handleSizeChange(size: VideoSize | undefined): void {
    this.store.setState({ orientation: size && (size.height > size.width ? 'portrait' : 'landscape') });
  }

  private handlePlayToEnd(): void {
    // Android also emits this event for a player that has no source.
    if (this.sourceState !== 'loaded' || this.player.loop) return;
    this.store.setState(({ durationSec }) => ({ status: 'ended', positionSec: durationSec }));
    this.player.pause();
  }
}
