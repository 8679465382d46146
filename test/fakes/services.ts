// In-memory versions of every service, whose state a test can set and read.
import type { Services } from '../../services/services';
import { FAKE_SERVER_URL } from './api';
import { createFakeFileService } from './files';
import { createFakeMediaPickerService } from './mediaPicker';
import { createFakeNetworkService } from './network';
import { createFakeNotificationService } from './notifications';

function createFakeTokenStorageService() {
  const storage = {
    token: null as string | null,
    loadToken: async () => storage.token,
    saveToken: async (token: string) => void (storage.token = token),
    deleteToken: async () => void (storage.token = null),
  };
  return storage;
}

function createFakeScreenOrientationService() {
  const screen = {
    orientation: 'portrait',
    lockLandscape: async () => void (screen.orientation = 'landscape'),
    lockPortrait: async () => void (screen.orientation = 'portrait'),
  };
  return screen;
}

function createFakeSharingService() {
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];
  return {
    sharedTexts,
    openedUrls,
    shareText: async (text: string) => void sharedTexts.push(text),
    openUrl: async (url: string) => void openedUrls.push(url),
  };
}

export function createFakeServices() {
  const reportedErrors: unknown[] = [];
  const services = {
    serverUrl: FAKE_SERVER_URL,
    appVersion: '1.0.0',
    reportError: (error) => void reportedErrors.push(error),
    files: createFakeFileService(),
    mediaPicker: createFakeMediaPickerService(),
    network: createFakeNetworkService(),
    notifications: createFakeNotificationService(),
    screenOrientation: createFakeScreenOrientationService(),
    sharing: createFakeSharingService(),
    tokenStorage: createFakeTokenStorageService(),
    signedOutTokenStorage: createFakeTokenStorageService(),
  } satisfies Services;
  return { ...services, reportedErrors };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
