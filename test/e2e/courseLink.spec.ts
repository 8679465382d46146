// A shared link to a course.
import { publishCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { expect, test } from './harness/fixtures';

test('a link opened while signed out leads to the course after sign-in', async ({ server, openApp }) => {
  const course = await publishCourse(server, await createInstructor(server), { lessonTitles: ['Costs'] });
  const { phone } = (await server.createLearner()).user;
  await server.advanceClock(60);
  const page = await openApp(undefined, { path: new URL(course.shareUrl).pathname });

  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await server.getLatestCode(phone));

  await expect(page.getByText(course.description)).toBeVisible();
});
