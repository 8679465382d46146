// The names through which a developer or a Playwright test controls the preview at run time.

/** A localStorage key whose value replaces the server's address. */
export const SERVER_URL_KEY = 'preview.serverUrl';

/** A localStorage key for the connection type at start-up: wifi (the default), cellular or none. */
export const CONNECTION_TYPE_KEY = 'preview.connectionType';

/** A localStorage key for the session token. */
export const TOKEN_KEY = 'preview.sessionToken';

/** A localStorage key for a session, as the API returns it, that the next start-up adopts. */
export const PRESET_SESSION_KEY = 'preview.presetSession';

declare global {
  interface Window {
    /** Changes the connection type that the app sees, now and after a reload. */
    setConnectionType: (connectionType: 'wifi' | 'cellular' | 'none') => void;
    /** Switches the language of the open screen. */
    chooseLanguage: (language: 'en' | 'lg') => void;
  }
}
