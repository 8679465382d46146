// A reviewer takes published content down, with a reason.
import type { Page } from '@playwright/test';

import type { CourseSummaryPage } from '../../api/generated';
import { publishCourse } from './builders/courses';
import { createInstructor, publishShort } from './builders/instructors';
import { createCourseWithBuyer } from './builders/threads';
import { expect, test } from './harness/fixtures';
import { getButton } from './steps/learner';
import { clickButtons } from './steps/reviewer';

const REASON = 'The dose in this video is unsafe.';

async function takeDown(page: Page, subject: 'course' | 'lesson' | 'short', confirmLabel: string) {
  await clickButtons(page, `Take down this ${subject}`);
  await page.getByLabel('Reason').fill(REASON);
  await clickButtons(page, confirmLabel);
}

test('a course that is taken down leaves the catalog', async ({ server, openApp }) => {
  const instructor = await createInstructor(server);
  await publishCourse(server, instructor, { title: 'Get rich in a week', lessonTitles: ['The secret'] });
  const page = await openApp(await server.getReviewer());
  await getButton(page, 'Get rich in a week').click();

  await takeDown(page, 'course', 'Unlist course');

  await expect(page.getByText('Course unlisted')).toBeVisible();
  expect((await instructor.get<CourseSummaryPage>('/courses')).items).toEqual([]);
});

test('a buyer sees why a lesson was blocked', async ({ server, openApp }) => {
  const { course, learner } = await createCourseWithBuyer(server);
  const path = `/courses/${course.id}`;
  const reviewerPage = await openApp(await server.getReviewer(), { path });
  await getButton(reviewerPage, 'Setting up the brooder').last().click();

  await takeDown(reviewerPage, 'lesson', 'Block lesson');
  await expect(reviewerPage.getByText('Lesson blocked')).toBeVisible();

  const learnerPage = await openApp(learner, { path });
  await getButton(learnerPage, 'Setting up the brooder').last().click();
  await expect(learnerPage.getByText(REASON).last()).toBeVisible();
});

test('a short that is taken down leaves the feed, and its author gets the reason', async ({
  server,
  openApp,
}) => {
  const instructor = await createInstructor(server);
  await publishShort(server, instructor, 'Deworming goats');
  const page = await openApp(await server.getReviewer());
  await page.getByRole('tab', { name: 'Shorts' }).click();

  await takeDown(page, 'short', 'Remove short');

  await expect(page.getByText('Short removed')).toBeVisible();
  await expect(page.getByText('Deworming goats')).toBeHidden();
  expect(await instructor.get('/instructor/shorts')).toMatchObject({ items: [{ reviewReason: REASON }] });
});
