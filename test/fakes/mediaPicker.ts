// A media picker that returns the results that a test sets.
import type { MediaPickerService, PickedPhoto, PickedVideo, PickResult } from '../../services/mediaPicker';

export type FakeMediaPickerService = MediaPickerService & {
  photoResult: PickResult<PickedPhoto>;
  videoResult: PickResult<PickedVideo>;
  recoverableVideo?: PickedVideo;
};

export function createFakeMediaPickerService(): FakeMediaPickerService {
  const picker: FakeMediaPickerService = {
    photoResult: { status: 'picked', media: { uri: 'file:///cache/photo.jpg', width: 1280, height: 960 } },
    videoResult: { status: 'picked', media: { uri: 'file:///cache/video.mp4', durationSec: 60 } },
    pickPhoto: async () => picker.photoResult,
    pickVideo: async () => picker.videoResult,
    recoverVideo: async () => picker.recoverableVideo,
  };
  return picker;
}
