// The browser preview's entry point: the same app, with stand-ins for the phone's services.
// The stylesheet loads first: NativeWind's web runtime throws if it appears later.
import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../app/App';
import { expo } from '../app.json';
import type { Services } from '../services/services';
import { chooseLanguage } from '../stores/languageStore';
import { adoptPresetSession } from './presetSession';
import { createBrowserFileService } from './services/files';
import { createBrowserMediaPickerService } from './services/mediaPicker';
import { createBrowserNetworkService } from './services/network';
import { createBrowserNotificationService } from './services/notifications';
import { createBrowserTokenStorageService } from './services/tokenStorage';
import { SERVER_URL_KEY, TOKEN_KEY } from './settings';
import { adaptVideoElements } from './videoElements';

const services: Services = {
  serverUrl:
    localStorage.getItem(SERVER_URL_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8080',
  appVersion: expo.version,
  reportError: console.error,
  files: createBrowserFileService(),
  mediaPicker: createBrowserMediaPickerService(),
  network: createBrowserNetworkService(),
  notifications: createBrowserNotificationService(),
  screenOrientation: { lockLandscape: async () => {}, lockPortrait: async () => {} },
  sharing: {
    shareText: async (text) => window.alert(text),
    openUrl: async (url) => void window.open(url),
  },
  tokenStorage: createBrowserTokenStorageService(TOKEN_KEY),
  signedOutTokenStorage: createBrowserTokenStorageService('preview.signedOutToken'),
};

window.chooseLanguage = chooseLanguage;
adaptVideoElements();
adoptPresetSession();
registerRootComponent(() => <App services={services} />);
