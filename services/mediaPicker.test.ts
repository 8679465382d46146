// The media picker's use of permissions and units, on a mocked expo-image-picker.
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createMediaPickerService } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = createMediaPickerService();

function setCameraPermission(granted: boolean) {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted, status, canAskAgain: true, expires: 'never' });
}

beforeEach(() => jest.clearAllMocks());

test('the gallery opens without a permission request', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied camera permission is reported', async () => {
  setCameraPermission(false);

  expect(await picker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test("a denial of Android 9's storage permission is reported", async () => {
  setCameraPermission(true);
  jest
    .mocked(launchCameraAsync)
    .mockRejectedValue(Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

  expect(await picker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('the duration of a video is in seconds', async () => {
  const asset = { uri: 'file:///cache/video.mp4', width: 1920, height: 1080, duration: 90_500 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await picker.pickVideo('gallery', 90)).toEqual({
    status: 'picked',
    media: { uri: asset.uri, durationSec: 90.5 },
  });
});

test("a video is recovered from the library's pending result", async () => {
  const asset = {
    type: 'video',
    uri: 'file:///cache/video.mp4',
    width: 1920,
    height: 1080,
    duration: 5000,
  } as const;
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await picker.recoverVideo()).toEqual({ uri: asset.uri, durationSec: 5 });
});

test.each([null, { code: 'ERR_PICKER', message: 'failed' }])(
  'the pending result %j holds no video',
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await picker.recoverVideo()).toBeUndefined();
  },
);
