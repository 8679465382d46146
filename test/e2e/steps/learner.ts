// What a learner does in the app, for the specs of buying and watching.
import { expect, type Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Pays from a course's screen, with the account's own number unless `payerPhone` is given. */
export async function buyInApp(page: Page, payerPhone?: string): Promise<void> {
  await getButton(page, /^Buy/).click();
  await submitPayment(page, payerPhone);
}

export async function submitPayment(page: Page, payerPhone?: string): Promise<void> {
  if (payerPhone) await page.getByLabel('Mobile Money number').fill(payerPhone);
  await getButton(page, /^Pay UGX/).click();
}

/** Restarts the app on its first screen, and opens My Library. */
export async function restartInLibrary(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: 'My Library' }).click();
}

/** Returns the positions of the videos that are playing decoded frames. */
export function listPlayingPositions(page: Page): Promise<number[]> {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.filter((video) => !video.paused && video.videoWidth > 0).map((video) => video.currentTime),
    );
}

export async function expectPlayback(page: Page): Promise<void> {
  await expect
    .poll(() => page.locator('video').evaluateAll(hasPlayedFrames), { intervals: [100] })
    .toBe(true);
}

// Also true for a video that has ended, so a slow machine cannot miss a short one.
function hasPlayedFrames(videos: HTMLVideoElement[]): boolean {
  return videos.some((video) => video.videoWidth > 0 && video.played.length > 0);
}

/** Pauses the video by its own clock, so that the position does not depend on the speed of the test. */
export async function pauseVideoAfter(page: Page, positionSec: number): Promise<void> {
  await page.locator('video').evaluate((video: HTMLVideoElement, limitSec) => {
    video.addEventListener('timeupdate', () => {
      if (video.currentTime > limitSec) video.pause();
    });
  }, positionSec);
}

/** Collects, from now on, the URLs that video elements request. */
export function recordVideoRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'media') urls.push(request.url());
  });
  return urls;
}
