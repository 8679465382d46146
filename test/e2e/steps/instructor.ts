// The steps that an instructor takes on screen, shared by the specs of the Teach tab.
import { expect, type Page } from '@playwright/test';

export const TRANSCODE_TIMEOUT = { timeout: 120_000 };

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTeachTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Teach/ }).click();
}

export async function openCourseEditor(page: Page, courseTitle: string): Promise<void> {
  await openTeachTab(page);
  await page.getByRole('button', { name: courseTitle }).click();
  await expect(page.getByRole('heading', { name: 'Edit course' })).toBeVisible();
}

export async function chooseFromGallery(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(filePath);
}

export async function addModule(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Add module');
  await page.getByLabel('Module title').fill(title);
  await pressButton(page, 'Save');
}

/** Adds a lesson to the last module, and starts the upload of its video. */
export async function addLesson(page: Page, title: string, videoPath: string): Promise<void> {
  await pressButton(page, /^Add lesson/);
  await page.getByLabel('Lesson title').fill(title);
  await pressButton(page, 'Save');
  await chooseFromGallery(page, videoPath);
  await pressButton(page, /^Upload \d/);
}

export function getLessonRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function chooseLessonAction(page: Page, lessonTitle: string, action: string): Promise<void> {
  await getLessonRow(page, lessonTitle).click();
  await pressButton(page, action);
}

/** Waits until every lesson is ready, and submits the course. */
export async function submitForReview(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeEnabled(TRANSCODE_TIMEOUT);
  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('button', { name: 'Withdraw to edit' })).toBeVisible();
}
