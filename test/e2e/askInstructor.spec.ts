import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { MessagePage, ThreadPage } from '../../api/generated';
import { askQuestion, createCourseWithBuyer } from './builders/threads';
import { setConnectionType } from './harness/connection';
import { expect, test } from './harness/fixtures';
import { PHOTO_PATH } from './harness/paths';

const QUESTION = 'My chicks crowd under the lamp. Is the brooder too cold?';
const ANSWER = 'Yes. Lower the lamp by one hand.';
const HOUR_SEC = 60 * 60;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const openTab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click();
const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('a question waits with a 48-hour deadline, and its answer appears with no reload', async ({
  server,
  openApp,
}) => {
  const { instructor, course, learner } = await createCourseWithBuyer(server);
  const instructorPage = await openApp(instructor);
  await openTab(instructorPage, /Teach/);
  await expect(instructorPage.getByText('No one is waiting for you')).toBeVisible();
  const learnerPage = await openApp(learner, { path: `/courses/${course.id}` });

  await pressButton(learnerPage, 'Ask question');
  await learnerPage.getByLabel('Your question').fill(QUESTION);
  await pressButton(learnerPage, 'Send question');

  await expect(getVisibleText(learnerPage, 'Waiting')).toBeVisible();
  const [thread] = (await learner.get<ThreadPage>('/threads')).items;
  const expectedDueTime = dayjs(thread?.askedAt).add(48, 'hours').toDate().toLocaleString('en-GB', {
    timeZone: 'Africa/Kampala',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  await expect(getVisibleText(learnerPage, `Answer due ${expectedDueTime}`)).toBeVisible();

  await pressButton(instructorPage, /David Kato/);
  await instructorPage.getByLabel('Write a message').fill(ANSWER);
  await pressButton(instructorPage, 'Send');

  await expect(getVisibleText(learnerPage, ANSWER)).toBeVisible();
  await expect(getVisibleText(learnerPage, 'Answered')).toBeVisible();
});

test('a question and photo from offline arrive once after a restart and a lost response', async ({
  server,
  openApp,
}) => {
  const { instructor, course, learner } = await createCourseWithBuyer(server);
  const page = await openApp(learner, { path: `/courses/${course.id}` });
  await pressButton(page, 'Ask question');
  await setConnectionType(page, 'none');
  await page.getByLabel('Your question').fill(QUESTION);
  await pressButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  await pressButton(page, 'Send question');

  await page.goto('/');
  await openTab(page, /Questions/);
  await expect(page.getByText('Sends when you are back online')).toBeVisible();

  const createStatuses: number[] = [];
  await page.context().route('**/v1/threads', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    createStatuses.push(response.status());
    return createStatuses.length === 1 ? route.abort('timedout') : route.fulfill({ response });
  });
  await setConnectionType(page, 'cellular');

  await expect.poll(() => createStatuses).toEqual([201, 201]);
  await expect(page.getByRole('button', { name: QUESTION })).toHaveText(/Waiting/);
  const { items: threads } = await instructor.get<ThreadPage>('/instructor/threads');
  expect(threads).toHaveLength(1);
  const { items: messages } = await instructor.get<MessagePage>(`/threads/${threads[0]?.id}/messages`);
  expect(messages).toMatchObject([{ text: QUESTION, photo: { smallUrl: expect.any(String) } }]);
});

test('an unanswered question reminds its instructor, and then reaches the reviewers', async ({
  server,
  openApp,
}) => {
  const { instructor, course, learner } = await createCourseWithBuyer(server);
  await askQuestion(learner, course.id, QUESTION);

  await server.advanceClock(36 * HOUR_SEC);
  await expect
    .poll(() => server.listSms(instructor.user.phone))
    .toContainEqual(expect.stringContaining('has waited 36 hours'));
  await server.advanceClock(12 * HOUR_SEC);

  const page = await openApp(await server.getReviewer());
  await openTab(page, /Review/);
  await pressButton(page, /overdue/);
  await expect(page.getByRole('button', { name: 'Call Sarah Namuli' })).toBeVisible();
});
