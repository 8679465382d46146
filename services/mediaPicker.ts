// Takes a photo or a video from the camera or the gallery. Photos are resized and saved as JPEG.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type MediaSource = 'camera' | 'gallery';

/** `uri` is in the cache. Pass it to `FileService.keepFile` if it must outlive the screen. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** `durationSec` is 0 when the file does not state its duration. */
export interface PickedVideo {
  uri: string;
  durationSec: number;
}

export type PickResult<Media> = { status: 'picked'; media: Media } | { status: 'cancelled' | 'denied' };

export interface MediaPickerService {
  pickPhoto: (source: MediaSource) => Promise<PickResult<PickedPhoto>>;
  /** `maxDurationSec` stops a recording. A video from the gallery can be longer. */
  pickVideo: (source: MediaSource, maxDurationSec: number) => Promise<PickResult<PickedVideo>>;
  /**
   * Returns the video of a pick during which Android destroyed the app's activity. The library cannot
   * recover one after Android has killed the process.
   */
  recoverVideo: () => Promise<PickedVideo | undefined>;
}

const MAX_PHOTO_EDGE_PX = 1280;
const PHOTO_QUALITY = 0.7;

// Android 9 and older also ask for storage access when the camera opens, and report a denial as this error.
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

async function pickMedia<Media>(
  source: MediaSource,
  options: ImagePickerOptions,
  convertAsset: (asset: ImagePickerAsset) => Promise<Media>,
): Promise<PickResult<Media>> {
  // The system's gallery picker grants access to the chosen file, so only the camera needs a permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  try {
    const result = await (source === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync(options));
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', media: await convertAsset(asset) } : { status: 'cancelled' };
  } catch (error) {
    if (isPermissionError(error)) {
      return { status: 'denied' };
    }
    throw error;
  }
}

async function resizePhoto(asset: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE_PX) {
    context.resize(
      asset.width >= asset.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  // The bitmaps are native memory, which the garbage collector would free too late on a small phone.
  image.release();
  context.release();
  return { uri, width, height };
}

async function describeVideo(asset: ImagePickerAsset): Promise<PickedVideo> {
  return { uri: asset.uri, durationSec: (asset.duration ?? 0) / 1000 };
}

export function createMediaPickerService(): MediaPickerService {
  return {
    pickPhoto: (source) => pickMedia(source, { mediaTypes: 'images' }, resizePhoto),
    pickVideo: (source, maxDurationSec) =>
      pickMedia(source, { mediaTypes: 'videos', videoMaxDuration: maxDurationSec }, describeVideo),
    async recoverVideo() {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset?.type === 'video' ? describeVideo(asset) : undefined;
    },
  };
}
