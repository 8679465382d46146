// Watching lessons that the real pipeline has transcoded.
import type { CourseDetail } from '../../api/generated';
import { buyCourse, publishCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { setConnectionType } from './harness/connection';
import type { DevServer } from './harness/devServer';
import { expect, test } from './harness/fixtures';
import {
  buyInApp,
  expectPlayback,
  getButton,
  pauseVideoAfter,
  recordVideoRequests,
  restartInLibrary,
} from './steps/learner';

async function createBuyer(server: DevServer) {
  const instructor = await createInstructor(server);
  const course = await publishCourse(server, instructor);
  const buyer = await server.createLearner();
  await buyCourse(buyer, course);
  return { instructor, course, buyer, path: `/courses/${course.id}` };
}

test('a new number signs in, buys with MTN and resumes a lesson after a reload', async ({
  server,
  openApp,
}) => {
  const course = await publishCourse(server, await createInstructor(server));
  const page = await openApp(undefined, { connectionType: 'cellular' });
  await page.getByLabel('Phone number').fill('0772 123456');
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await server.getLatestCode('0772 123456'));
  await page.getByLabel('Your name').fill('Ruth Akello');
  await getButton(page, /^District/).click();
  await page.getByRole('radio', { name: 'Abim' }).click();
  await page.getByRole('checkbox', { name: 'Poultry' }).click();
  await getButton(page, 'Save and continue').click();
  await getButton(page, course.title).click();
  await buyInApp(page);
  await getButton(page, 'Start learning').click();
  await pauseVideoAfter(page, 6);
  await getButton(page, /^Tap to play/).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();

  await restartInLibrary(page);
  await getButton(page, `Play ${course.title}`).click();
  await pauseVideoAfter(page, 0);
  await getButton(page, /^Tap to play/).click();

  // A lesson resumes at a multiple of 4 s.
  const getPosition = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThanOrEqual(4);
});

test('for a non-buyer only the preview plays, and Ask question is hidden', async ({ server, openApp }) => {
  const course = await publishCourse(server, await createInstructor(server));
  const page = await openApp(await server.createLearner(), { path: `/courses/${course.id}` });

  await getButton(page, /Building the house, locked/).click();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(getButton(page, 'Ask question')).toHaveCount(0);
  await getButton(page, /^Free preview ·/).click();

  await expectPlayback(page);
  await expect(getButton(page, /Building the house, locked/)).toBeVisible();
  await expect(getButton(page, 'Ask question')).toHaveCount(0);
});

test('an unlisted course plays for its buyer and is gone for others', async ({ server, openApp }) => {
  const { instructor, course, buyer, path } = await createBuyer(server);

  await instructor.post(`/instructor/courses/${course.id}/unlisting`);

  const buyerPage = await openApp(buyer, { path });
  await getButton(buyerPage, /Building the house/).click();
  await expectPlayback(buyerPage);
  const otherPage = await openApp(await server.createLearner(), { path });
  await expect(otherPage.getByText('This course is not available')).toBeVisible();
  await getButton(otherPage, 'See all courses').click();
  await expect(otherPage.getByText('No courses in this category yet')).toBeInViewport();
});

test('finishing a lesson unlocks the next one and advances the library', async ({ server, openApp }) => {
  const { course, buyer } = await createBuyer(server);
  const page = await openApp(buyer, { connectionType: 'cellular' });
  await page.getByRole('tab', { name: 'My Library' }).click();
  await getButton(page, `Play ${course.title}`).click();
  await expect(getButton(page, 'Next lesson')).toBeDisabled();

  await getButton(page, /^Tap to play/).click();

  await expect(getButton(page, 'Next lesson')).toBeEnabled();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Next: Building the house')).toBeVisible();
  await expect(page.getByText('50%')).toBeVisible();
});

test('on mobile data no video is requested before a tap', async ({ server, openApp }) => {
  const { buyer, path } = await createBuyer(server);
  const page = await openApp(buyer, { path, connectionType: 'cellular' });
  const videoUrls = recordVideoRequests(page);

  await getButton(page, 'Continue').click();

  await expect(getButton(page, /^Tap to play · [\d.]+\sMB/)).toBeVisible();
  expect(videoUrls).toEqual([]);
  await getButton(page, /^Tap to play/).click();
  await expectPlayback(page);
  expect(videoUrls).not.toEqual([]);
});

test('a URL that has expired is renewed without an error', async ({ server, openApp }) => {
  const { buyer, path } = await createBuyer(server);
  const page = await openApp(buyer, { path });
  await getButton(page, /Building the house/).click();
  await expectPlayback(page);
  const firstUrl = await page.locator('video').getAttribute('src');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.locator('video')).toHaveCount(0);
  // Routing turns off the browser's cache, which would still hold the video.
  await page.route('**/media/**', (route) => route.continue());

  await server.advanceClock(2 * 3600);
  await getButton(page, /Building the house/).click();

  await expect(page.locator('video')).not.toHaveAttribute('src', firstUrl ?? '');
  await expectPlayback(page);
});

test('progress made before the connection drops is sent when it returns', async ({ server, openApp }) => {
  const { course, buyer, path } = await createBuyer(server);
  const page = await openApp(buyer, { path });
  await page.route('**/v1/lessons/*/progress', (route) => route.abort('timedout'));
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Next lesson')).toBeEnabled();
  await setConnectionType(page, 'none');
  await page.unroute('**/v1/lessons/*/progress');

  await setConnectionType(page, 'cellular');

  const getFirstLesson = async () =>
    (await buyer.get<CourseDetail>(`/courses/${course.id}`)).modules[0]?.lessons[0];
  await expect.poll(getFirstLesson).toMatchObject({ progress: { completed: true } });
});
