// The videos that were picked or recorded and are not queued yet. They outlive their screen and the app.
import type { StoredFile } from '../services/files';
import { isDeepEqual } from '../utils/isDeepEqual';
import { createAccountStore } from './accountStore';

/** What a video is picked for. A target holds at most one video. */
export type PickTarget = { kind: 'lesson'; courseId: string; lessonId: string } | { kind: 'short' };

export interface KeptVideo {
  target: PickTarget;
  file: StoredFile;
  /** 0 when the file does not state its duration. */
  durationSec: number;
}

interface PickedVideoState {
  videos: KeptVideo[];
  /** Set while the camera is open. At start-up it means that Android closed the app during a recording. */
  recordingTarget?: PickTarget;
}

export const usePickedVideoStore = createAccountStore<PickedVideoState>('pickedVideos', { videos: [] });

export function findKeptVideo(
  target: PickTarget,
  { videos } = usePickedVideoStore.getState(),
): KeptVideo | undefined {
  return videos.find((video) => isDeepEqual(video.target, target));
}

export function addKeptVideo(video: KeptVideo): void {
  usePickedVideoStore.setState(({ videos }) => ({ videos: [...videos, video] }));
}

export function removeKeptVideo({ file }: KeptVideo): void {
  usePickedVideoStore.setState(({ videos }) => ({
    videos: videos.filter((video) => video.file.name !== file.name),
  }));
}

export function setRecordingTarget(recordingTarget: PickTarget | undefined): void {
  usePickedVideoStore.setState({ recordingTarget });
}
