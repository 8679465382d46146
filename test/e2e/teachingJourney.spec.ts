// From an application to a sale and a revision, with every step of the instructor on screen.
import type { Page } from '@playwright/test';

import type { CourseDetail, LibraryCoursePage } from '../../api/generated';
import { expect, test } from './harness/fixtures';
import { PHOTO_PATH, VIDEO_PATH } from './harness/paths';
import {
  addLesson,
  addModule,
  chooseFromGallery,
  chooseLessonAction,
  openCourseEditor,
  pressButton,
  submitForReview,
} from './steps/instructor';
import { buyInApp, expectPlayback, getButton } from './steps/learner';

const COURSE_TITLE = 'Low-cost pig feed';
const REJECTION_REASON = 'Say in the title of lesson 2 what is mixed.';

async function applyToTeach(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Become an instructor').click();
  await page.getByLabel('About you and your farm').fill('I keep 40 sows and mix my own feed.');
  await page.getByLabel('Years of farming').fill('8');
  await pressButton(page, 'Add photo');
  await chooseFromGallery(page, PHOTO_PATH);
  await pressButton(page, 'Send application');
  await pressButton(page, 'Yes, send application');
  await pressButton(page, 'Go to Teach');
}

async function buildFirstCourse(page: Page) {
  await pressButton(page, 'Create your first course');
  await page.getByLabel('Course title').fill(COURSE_TITLE);
  await page.getByRole('radio', { name: 'Piggery' }).last().click();
  await page.getByLabel('Description').fill('Mix a balanced feed from maize bran.');
  await page.getByRole('radio', { name: 'English' }).last().click();
  await page.getByLabel('Price').fill('20,000');
  await pressButton(page, 'Create course');
  await addModule(page, 'Ingredients');
  await addLesson(page, 'What a pig needs', VIDEO_PATH);
  await addLesson(page, 'Mixing', VIDEO_PATH);
}

async function openReviewQueue(page: Page, queue: string) {
  await page.goto('/');
  await page.getByRole('tab', { name: /^Review/ }).click();
  await page.getByRole('tab', { name: `${queue} 1` }).click();
}

async function rejectCourse(page: Page) {
  await openReviewQueue(page, 'Courses');
  await getButton(page, COURSE_TITLE).last().click();
  await pressButton(page, 'Reject');
  await page.getByLabel('Reason').fill(REJECTION_REASON);
  await pressButton(page, 'Reject course');
  await expect(page.getByText('No courses to review')).toBeVisible();
}

async function approveApplication(page: Page) {
  await openReviewQueue(page, 'Applications');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Approve application');
  await expect(page.getByText('No applications to review')).toBeVisible();
}

async function approveCourse(page: Page) {
  await openReviewQueue(page, 'Courses');
  await getButton(page, COURSE_TITLE).last().click();
  await pressButton(page, 'Approve');
  await pressButton(page, 'Publish course');
  await expect(page.getByText('No courses to review')).toBeVisible();
}

async function restartInEditor(page: Page) {
  await page.goto('/');
  await openCourseEditor(page, COURSE_TITLE);
}

test("a new instructor's course is rejected, fixed, sold, and revised without losing progress", async ({
  server,
  openApp,
}) => {
  test.slow();
  const authorPage = await openApp(await server.createLearner({ name: 'Peter Okello' }));
  const reviewerPage = await openApp(await server.getReviewer());
  const buyer = await server.createLearner();

  await test.step('the applicant submits a course of two lessons', async () => {
    await applyToTeach(authorPage);
    await buildFirstCourse(authorPage);
    await submitForReview(authorPage);
  });

  await test.step('the course is rejected, fixed and approved', async () => {
    await rejectCourse(reviewerPage);
    await restartInEditor(authorPage);
    await expect(authorPage.getByText(REJECTION_REASON).last()).toBeVisible();
    await chooseLessonAction(authorPage, 'Mixing', 'Rename lesson');
    await authorPage.getByLabel('Lesson title').fill('Mixing bran and mukene');
    await pressButton(authorPage, 'Save');
    await submitForReview(authorPage);
    await approveApplication(reviewerPage);
    await approveCourse(reviewerPage);
  });

  const buyerPage = await openApp(buyer);
  await test.step('a learner buys it and finishes the first lesson', async () => {
    await getButton(buyerPage, COURSE_TITLE).click();
    await buyInApp(buyerPage);
    await getButton(buyerPage, 'Start learning').click();
    await expectPlayback(buyerPage);
    const getLibrary = () => buyer.get<LibraryCoursePage>('/library');
    await expect.poll(getLibrary).toMatchObject({ items: [{ completedLessonCount: 1 }] });
    await buyerPage.close();
  });

  await test.step('a revision that reorders and adds lessons is approved', async () => {
    await restartInEditor(authorPage);
    await chooseLessonAction(authorPage, 'What a pig needs', 'Move down');
    await addLesson(authorPage, 'Storing feed', VIDEO_PATH);
    await submitForReview(authorPage);
    await approveCourse(reviewerPage);
  });

  await test.step("the buyer's finished lesson is still finished", async () => {
    const [course] = (await buyer.get<LibraryCoursePage>('/library')).items;
    const { modules } = await buyer.get<CourseDetail>(`/courses/${course?.id}`);
    expect(modules[0]?.lessons.map(({ title, progress }) => [title, progress?.completed ?? false])).toEqual([
      ['Mixing bran and mukene', false],
      ['What a pig needs', true],
      ['Storing feed', false],
    ]);
    const libraryPage = await openApp(buyer);
    await libraryPage.getByRole('tab', { name: 'My Library' }).click();
    await expect(libraryPage.getByLabel('1 of 3 lessons done')).toBeVisible();
  });
});
