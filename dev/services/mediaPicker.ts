// The browser's stand-in for the media picker: the phone's service, which opens a file chooser here.
import { createMediaPickerService, type MediaPickerService } from '../../services/mediaPicker';

export function createBrowserMediaPickerService(): MediaPickerService {
  const devicePicker = createMediaPickerService();

  return {
    ...devicePicker,
    async pickVideo(source, maxDurationSec) {
      const result = await devicePicker.pickVideo(source, maxDurationSec);
      if (result.status !== 'picked') {
        return result;
      }
      // expo-image-picker reports seconds in a browser, where a phone reports milliseconds, and Infinity
      // for a file without a duration.
      const durationSec = result.media.durationSec * 1000;
      return {
        ...result,
        media: { ...result.media, durationSec: Number.isFinite(durationSec) ? durationSec : 0 },
      };
    },
  };
}
