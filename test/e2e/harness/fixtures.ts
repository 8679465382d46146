// The `test` that every spec uses: each test gets its own server, and opens the app as any user.
import { writeFile } from 'node:fs/promises';

import { type BrowserContext, type BrowserContextOptions, type Page, test as base } from '@playwright/test';

import type { User } from '../../../api/generated';
import { CONNECTION_TYPE_KEY, PRESET_SESSION_KEY, SERVER_URL_KEY } from '../../../dev/settings';
import type { ConnectionType } from '../../../services/network';
import { type Account, DevServer } from './devServer';
import { startServerProcess } from './serverProcess';

export { expect } from '@playwright/test';

interface OpenAppOptions extends BrowserContextOptions {
  /** The path of the link that opens the app. */
  path?: string;
  connectionType?: Exclude<ConnectionType, 'none'>;
}

interface Fixtures {
  /** Environment variables for the server, set with `test.use`. */
  serverSettings: Record<string, string>;
  server: DevServer;
  /** Opens the app on a new phone, signed in as `account` or else freshly installed. */
  openApp: (account?: Account, options?: OpenAppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, provide, testInfo) => {
    const serverProcess = await startServerProcess(serverSettings);
    await provide(new DevServer(serverProcess.url));
    await serverProcess.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), serverProcess.getLog());
    }
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account, { path = '/', connectionType = 'wifi', ...contextOptions } = {}) => {
      const origin = new URL(process.env.PREVIEW_URL ?? '').origin;
      const localStorage = [
        { name: SERVER_URL_KEY, value: server.url },
        { name: CONNECTION_TYPE_KEY, value: connectionType },
      ];
      if (account) {
        const session = { token: account.token, user: await account.get<User>('/me') };
        localStorage.push({ name: PRESET_SESSION_KEY, value: JSON.stringify(session) });
      }
      const context = await browser.newContext({
        baseURL: origin,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    base.expect(uncaughtErrors).toEqual([]);
  },
});
