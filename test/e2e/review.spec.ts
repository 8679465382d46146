// A reviewer decides applications, courses and shorts.
import type { ShortPage, User } from '../../api/generated';
import { submitCourse } from './builders/courses';
import { createApplicant, createInstructor, submitShort } from './builders/instructors';
import { expect, test } from './harness/fixtures';
import { clickButtons, openQueue } from './steps/reviewer';

test('a course rejection is blocked until it has a reason, which the instructor then sees', async ({
  server,
  openApp,
}) => {
  const reason = 'The sound in lesson 2 is too low.';
  const instructor = await createInstructor(server);
  const course = await submitCourse(instructor, { title: 'Low-cost pig feed' });
  const reviewerPage = await openApp(await server.getReviewer());
  await openQueue(reviewerPage, 'Courses 1');
  await reviewerPage.getByRole('button', { name: /Low-cost pig feed/ }).click();

  await clickButtons(reviewerPage, 'Reject', 'Reject course');
  await expect(reviewerPage.getByText('Write the reason, so that they know what to fix.')).toBeVisible();
  expect(await instructor.get(`/instructor/courses/${course.id}`)).toMatchObject({ status: 'in_review' });

  await reviewerPage.getByLabel('Reason').fill(reason);
  await clickButtons(reviewerPage, 'Reject course');
  await expect(reviewerPage.getByText('No courses to review')).toBeVisible();

  const instructorPage = await openApp(instructor);
  await instructorPage.getByRole('tab', { name: /^Teach/ }).click();
  await expect(instructorPage.getByText(reason)).toBeVisible();
});

test('an applicant and then their first course are approved', async ({ server, openApp }) => {
  const applicant = await createApplicant(server);
  await submitCourse(applicant, { title: 'Low-cost pig feed', lessonTitles: ['Ingredients'] });
  const page = await openApp(await server.getReviewer());

  await openQueue(page, 'Applications 1');
  await clickButtons(page, 'Approve', 'Approve application');
  await expect(page.getByText('No applications to review')).toBeVisible();
  await openQueue(page, 'Courses 1');
  await page.getByRole('button', { name: /Low-cost pig feed/ }).click();
  await clickButtons(page, 'Approve', 'Publish course');
  await expect(page.getByText('No courses to review')).toBeVisible();

  expect((await applicant.get<User>('/me')).role).toBe('instructor');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: /Low-cost pig feed/ })).toBeVisible();
});

test('a reviewer plays a short and approves it', async ({ server, openApp }) => {
  const instructor = await createInstructor(server);
  await submitShort(instructor, 'Candling eggs');
  const page = await openApp(await server.getReviewer());
  await openQueue(page, 'Shorts 1');

  await page.getByRole('button', { name: /^Play Candling eggs/ }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await clickButtons(page, 'Back', 'Approve', 'Publish short');

  await expect(page.getByText('No shorts to review')).toBeVisible();
  expect((await instructor.get<ShortPage>('/shorts')).items).toMatchObject([{ title: 'Candling eggs' }]);
});
