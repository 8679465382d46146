// The app without a working connection.
import type { Page } from '@playwright/test';

import { buyCourse, publishCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { blockApiRequests, setConnectionType, unblockApiRequests } from './harness/connection';
import { expect, test } from './harness/fixtures';

const TITLE = 'Your first 500 layers';

const getPlayButton = (page: Page) => page.getByRole('button', { name: `Play ${TITLE}` });
const getOfflineBanner = (page: Page) => page.getByRole('status').filter({ hasText: "You're offline" });

/** The cache is written at most once a second, so a restart must wait for it. */
async function waitUntilPersisted(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

test.describe('a buyer who has only seen Courses', () => {
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    const course = await publishCourse(server, await createInstructor(server), {
      title: TITLE,
      lessonTitles: ['Costs'],
    });
    const buyer = await server.createLearner();
    await buyCourse(buyer, course);
    page = await openApp(buyer);
    await waitUntilPersisted(page, 'instructorName');
    await waitUntilPersisted(page, 'completedLessonCount');
  });

  test('in airplane mode My Library lists cached courses under the banner, with Play disabled', async () => {
    await setConnectionType(page, 'none');
    await page.reload();

    await page.getByRole('tab', { name: 'My Library' }).click();

    await expect(getPlayButton(page)).toBeDisabled();
    await expect(getOfflineBanner(page)).toBeInViewport();
  });

  test('with an empty data bundle a cold start shows the cached catalog under the banner', async () => {
    await blockApiRequests(page);
    await page.reload();

    await expect(getOfflineBanner(page)).toBeInViewport();
    await expect(page.getByText(TITLE)).toBeVisible();
  });

  test('Play is enabled again once the data bundle is topped up', async () => {
    await blockApiRequests(page);
    await page.reload();
    await page.getByRole('tab', { name: 'My Library' }).click();
    await expect(getPlayButton(page)).toBeDisabled();

    await unblockApiRequests(page);

    await expect(getPlayButton(page)).toBeEnabled();
  });
});
