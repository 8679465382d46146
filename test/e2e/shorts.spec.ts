// The shorts feed, against the real server.
import type { ShortPage } from '../../api/generated';
import { createInstructor, publishShort } from './builders/instructors';
import { expect, test } from './harness/fixtures';
import { expectPlayback, getButton, listPlayingPositions, recordVideoRequests } from './steps/learner';

test('a learner who has bought nothing plays an approved short', async ({ server, openApp }) => {
  await publishShort(server, await createInstructor(server));
  const learner = await server.createLearner();
  const page = await openApp(learner);

  await page.getByRole('tab', { name: 'Shorts' }).click();

  await expectPlayback(page);
  await expect
    .poll(async () => (await learner.get<ShortPage>('/shorts')).items)
    .toMatchObject([{ viewCount: 1 }]);
});

test('on mobile data a short waits for a tap', async ({ server, openApp }) => {
  await publishShort(server, await createInstructor(server));
  const page = await openApp(await server.createLearner(), { connectionType: 'cellular' });
  const videoUrls = recordVideoRequests(page);

  await page.getByRole('tab', { name: 'Shorts' }).click();

  await expect(getButton(page, /^Tap to play · [\d.]+\sMB/)).toBeInViewport();
  expect(videoUrls).toEqual([]);
  await getButton(page, /^Tap to play/).click();
  await expectPlayback(page);
});

test('scrolling plays only the next short, and leaving the tab stops it', async ({ server, openApp }) => {
  const author = await createInstructor(server);
  await Promise.all([publishShort(server, author), publishShort(server, author)]);
  const page = await openApp(await server.createLearner());
  await page.getByRole('tab', { name: 'Shorts' }).click();
  await expectPlayback(page);

  await page.getByTestId('shorts-feed').evaluate((feed) => feed.scrollBy(0, feed.clientHeight));

  await expect(page.locator('video')).toHaveCount(1);
  await expect(page.locator('video')).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => listPlayingPositions(page)).toHaveLength(1);
  await page.getByRole('tab', { name: 'My Library' }).click();
  await expect.poll(() => listPlayingPositions(page)).toEqual([]);
});
