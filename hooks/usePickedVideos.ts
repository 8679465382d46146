// A video between the picker and the upload queue: checking it, keeping it and discarding it.
import type { FileService } from '../services/files';
import type { PickedVideo } from '../services/mediaPicker';
import {
  addKeptVideo,
  findKeptVideo,
  type KeptVideo,
  type PickTarget,
  removeKeptVideo,
  usePickedVideoStore,
} from '../stores/pickedVideoStore';
import { findVideoViolation, type VideoViolation } from '../utils/videoLimits';

export function useKeptVideo(target: PickTarget): KeptVideo | undefined {
  return usePickedVideoStore((state) => findKeptVideo(target, state));
}

/** Moves `video` out of the purgeable cache, or returns the limit that it exceeds. */
export async function keepVideo(
  files: FileService,
  target: PickTarget,
  { uri, durationSec }: PickedVideo,
): Promise<{ violation: VideoViolation; sizeBytes: number } | undefined> {
  const sizeBytes = await files.measureFile(uri);
  const violation = findVideoViolation(target.kind, { sizeBytes, durationSec });
  if (violation) return { violation, sizeBytes };

  const file = await files.keepFile(uri);
  const previousVideo = findKeptVideo(target);
  if (previousVideo) discardKeptVideo(files, previousVideo);
  addKeptVideo({ target, file, durationSec });
  return undefined;
}

export function discardKeptVideo(files: FileService, video: KeptVideo): void {
  removeKeptVideo(video);
  void files.deleteFile(video.file);
}
