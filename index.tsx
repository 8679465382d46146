// The production entry point: crash reports, then the app with the phone's own services.
import { registerRootComponent } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setVideoCacheSizeAsync } from 'expo-video';

import { App } from './app/App';
import { reportError, startCrashReporting } from './services/crashReporting';
import { createFileService } from './services/files';
import { createMediaPickerService } from './services/mediaPicker';
import { createNetworkService } from './services/network';
import { createNotificationService } from './services/notifications';
import { createScreenOrientationService } from './services/screenOrientation';
import type { Services } from './services/services';
import { createSharingService } from './services/sharing';
import { createTokenStorageService } from './services/tokenStorage';

// A cached video is reusable only for the hour of its signed URL, and the default 1 GB would fill a phone.
const VIDEO_CACHE_SIZE_BYTES = 200_000_000;

const { serverUrl, sentryDsn }: { serverUrl?: string; sentryDsn?: string } =
  Constants.expoConfig?.extra ?? {};

startCrashReporting(sentryDsn);
void preventAutoHideAsync();
// It fails once a player exists.
setVideoCacheSizeAsync(VIDEO_CACHE_SIZE_BYTES).catch(reportError);

if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built');

const services: Services = {
  serverUrl,
  appVersion: nativeApplicationVersion ?? '0',
  reportError,
  files: createFileService(),
  mediaPicker: createMediaPickerService(),
  network: createNetworkService(),
  notifications: createNotificationService(),
  screenOrientation: createScreenOrientationService(),
  sharing: createSharingService(),
  tokenStorage: createTokenStorageService('sessionToken'),
  signedOutTokenStorage: createTokenStorageService('signedOutToken'),
};

registerRootComponent(() => <App services={services} />);
