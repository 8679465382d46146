// Captures the states of one screen into screenshots/<name>/, and joins them in screenshots/<name>.png.
import path from 'node:path';

import { type Browser, expect, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../e2e/harness/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const QUIET_PERIOD_MS = 500;
const MAX_SETTLE_MS = 10_000;
const MAX_EXPANDED_HEIGHT = 1600;

export interface Capture {
  state: string;
  image: Buffer;
}

/** Resolves once the document has not changed for `QUIET_PERIOD_MS` and its fonts and images are loaded. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, maxSettleMs]) => {
      const deadlineMs = Date.now() + maxSettleMs;
      const isLoading = (image: HTMLImageElement) => !image.complete && image.loading !== 'lazy';
      let html;
      while (Date.now() < deadlineMs) {
        if (html === document.body.innerHTML && ![...document.images].some(isLoading)) break;
        html = document.body.innerHTML;
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      }
      await document.fonts.ready;
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_MS] as const,
  );
}

/** Waits on both sides of the change: Chromium drops its event if a render reads the media query first. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await waitUntilSettled(page);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function captureState(page: Page, screenName: string, state: string): Promise<Capture> {
  await waitUntilSettled(page);
  const image = await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, screenName, `${state}.png`) });
  const overflowWidth = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
  expect.soft(overflowWidth, `horizontal overflow of ${screenName}/${state}`).toBeLessThanOrEqual(0);
  return { state, image };
}

/** Makes the viewport taller by the height that the screen's content scrolls. Returns false if it does not. */
export async function expandViewport(page: Page): Promise<boolean> {
  const { width, height, hiddenHeight } = await page.evaluate(() => {
    const scrollers = document
      .elementsFromPoint(window.innerWidth / 2, window.innerHeight * 0.7)
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY));
    const hiddenHeight = Math.max(
      0,
      ...scrollers.map((element) => element.scrollHeight - element.clientHeight),
    );
    return { width: window.innerWidth, height: window.innerHeight, hiddenHeight };
  });
  if (hiddenHeight === 0) return false;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_EXPANDED_HEIGHT) });
  return true;
}

export async function saveContactSheet(browser: Browser, screenName: string, captures: Capture[]) {
  const figures = captures.map(
    ({ state, image }) =>
      `<div>${state}<br><img srcset="data:image/png;base64,${image.toString('base64')} 2x"></div>`,
  );
  // The figures fill columns from the left, and the full-page capture grows to include them all.
  const viewport = { width: 400, height: MAX_EXPANDED_HEIGHT + 24 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1 });
  await page.setContent(
    `<body style="margin: 0; height: 100vh; display: flex; flex-flow: column wrap; align-content: start;
      gap: 8px; background: gray; color: white; font: 14px/18px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`), fullPage: true });
  await page.close();
}
