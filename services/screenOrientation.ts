// Turns the screen for full-screen video. The rest of the app is upright.
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export interface ScreenOrientationService {
  lockLandscape: () => Promise<void>;
  lockPortrait: () => Promise<void>;
}

export function createScreenOrientationService(): ScreenOrientationService {
  return {
    lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
    lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
  };
}
