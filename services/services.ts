// Everything that differs between the phone, the browser preview and tests. An entry point hands it to App.
import type { FileService } from './files';
import type { MediaPickerService } from './mediaPicker';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { ScreenOrientationService } from './screenOrientation';
import type { SharingService } from './sharing';
import type { TokenStorageService } from './tokenStorage';

export interface Services {
  /** The server's origin, without the API's base path. */
  serverUrl: string;
  appVersion: string;
  reportError: (error: unknown) => void;
  files: FileService;
  mediaPicker: MediaPickerService;
  network: NetworkService;
  notifications: NotificationService;
  screenOrientation: ScreenOrientationService;
  sharing: SharingService;
  tokenStorage: TokenStorageService;
  /** Holds the token of a signed-out session until the server has ended it. */
  signedOutTokenStorage: TokenStorageService;
}
