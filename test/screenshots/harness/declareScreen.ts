// Turns the declaration of a screen into a test that captures each of its states.
import { rm } from 'node:fs/promises';

import type { BrowserContextOptions, Page } from '@playwright/test';

import { setConnectionType } from '../../e2e/harness/connection';
import type { Account, DevServer } from '../../e2e/harness/devServer';
import { expect, test as base } from '../../e2e/harness/fixtures';
import { type Capture, captureState, expandViewport, saveContactSheet, setColorScheme } from './captures';
import { copyDemoData } from './demoData';
import { holdRequests, lengthenAllTexts, type PathPattern, rewriteResponses } from './responses';

const VIEWPORT = { width: 360, height: 760 };
const NARROW_VIEWPORT = { width: 320, height: 760 };

const DEMO_PHONES = {
  learner: '+256772100100',
  instructor: '+256772200200',
  reviewer: '+256772300300',
  applicant: '+256772400400',
};

export type DemoUser = keyof typeof DEMO_PHONES;

interface ScreenDeclaration<Body> {
  /** A demo user, or a function that prepares data and returns an account. Without it the app is signed out. */
  user?: DemoUser | ((server: DevServer) => Promise<Account>);
  /** Goes from the app's first screen to this one, in English. It must not wait for `requests`. */
  open?: (page: Page, server: DevServer) => Promise<unknown>;
  /** The GET requests that feed the screen. They add the loading, error and offline-unsaved states. */
  requests?: PathPattern[];
  /** Rewrites the responses to `requests` for the empty state. */
  makeEmpty?: (body: Body) => Body;
  /** Prepares the page for the long-text state, such as by filling inputs. Responses are lengthened anyway. */
  fillLongText?: (page: Page) => Promise<unknown>;
  connectionType?: 'wifi' | 'cellular';
}

const test = base.extend({
  serverSettings: async ({ serverSettings }, provide, testInfo) => {
    const mediaDirectory = testInfo.outputPath('media');
    await provide({ ...serverSettings, ...(await copyDemoData(mediaDirectory)) });
    await rm(mediaDirectory, { recursive: true });
  },
});

export function signInDemoUser(server: DevServer, user: DemoUser): Promise<Account> {
  return server.signIn(DEMO_PHONES[user]);
}

export const makeEmptyPage = () => ({ items: [] });

export function declareScreen<Body>(name: string, screen: ScreenDeclaration<Body>): void {
  const { user, open, requests, makeEmpty, fillLongText, connectionType } = screen;

  test(name, async ({ browser, server, openApp }) => {
    const account = typeof user === 'string' ? await signInDemoUser(server, user) : await user?.(server);
    const captures: Capture[] = [];

    async function capture(page: Page, state: string) {
      captures.push(await captureState(page, name, state));
    }

    async function openScreen(intercept?: (page: Page) => Promise<unknown>, options?: BrowserContextOptions) {
      // The app starts only once the interception is in place.
      const page = await openApp(account, { path: 'about:blank', connectionType, ...options });
      await intercept?.(page);
      await page.goto('/');
      await page.getByRole('button').first().waitFor();
      await open?.(page, server);
      return page;
    }

    async function closeScreen(page: Page) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.close();
    }

    async function captureLoaded(page: Page, state: string) {
      await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
      await capture(page, state);
    }

    async function captureContentStates() {
      const page = await openScreen();
      await captureLoaded(page, 'content');
      // The account stays in English, for the pages that open later.
      await page.route('**/v1/me', (route) => route.abort());
      await page.evaluate(() => window.chooseLanguage('lg'));
      await capture(page, 'luganda');
      await page.setViewportSize(NARROW_VIEWPORT);
      await capture(page, 'luganda-narrow');
      await page.setViewportSize(VIEWPORT);
      await page.evaluate(() => window.chooseLanguage('en'));
      if (await expandViewport(page)) await capture(page, 'content-expanded');
      await page.setViewportSize(VIEWPORT);
      await setColorScheme(page, 'dark');
      await capture(page, 'dark');
      await setColorScheme(page, 'light');
      await setConnectionType(page, 'none');
      await capture(page, 'offline');
      await closeScreen(page);
    }

    await captureContentStates();

    const narrowPage = await openScreen(lengthenAllTexts, { viewport: NARROW_VIEWPORT });
    await fillLongText?.(narrowPage);
    await captureLoaded(narrowPage, 'long-text');
    await closeScreen(narrowPage);

    if (requests && makeEmpty) {
      const page = await openScreen((page) => rewriteResponses(page, requests, makeEmpty));
      await captureLoaded(page, 'empty');
      await closeScreen(page);
    }

    if (requests) {
      const failure = new AbortController();
      const page = await openScreen((page) => holdRequests(page, requests, failure.signal));
      await capture(page, 'loading');
      failure.abort();
      await captureLoaded(page, 'error');
      await setConnectionType(page, 'none');
      await capture(page, 'offline-unsaved');
      await closeScreen(page);
    }

    await saveContactSheet(browser, name, captures);
  });
}
