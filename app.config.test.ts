// The server address that a build gets.
import type { ExpoConfig } from 'expo/config';

import buildConfig from './app.config';

function buildProductionConfig(serverUrl: string): Partial<ExpoConfig> {
  Object.assign(process.env, { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_SERVER_URL: serverUrl });
  return buildConfig({ config: {} });
}

test('a production build gets the configured server address', () => {
  expect(buildProductionConfig('https://ensigo.test').extra?.serverUrl).toBe('https://ensigo.test');
});

test.each(['', 'http://127.0.0.1:8080'])('a production build refuses the server address %j', (url) => {
  expect(() => buildProductionConfig(url)).toThrow('must be an https:// URL');
});
