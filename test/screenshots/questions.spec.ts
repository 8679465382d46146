// The screens and sheets of questions, for a learner, an instructor and a reviewer.
import type { Page } from '@playwright/test';

import type { CourseDetail, ThreadPage } from '../../api/generated';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { uploadPhoto } from '../e2e/builders/media';
import { askQuestion, sendReply } from '../e2e/builders/threads';
import type { DevServer } from '../e2e/harness/devServer';
import { getButton } from '../e2e/steps/learner';
import { declareScreen, makeEmptyPage, signInDemoUser } from './harness/declareScreen';

const QUESTION = 'The bottoms of my tomatoes are turning black';
const OVERLONG_TEXT = 'My hens stopped laying. '.padEnd(MAX_MESSAGE_LENGTH + 1, 'They eat well. ');

const openTab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click();

async function openThread(page: Page, text: string) {
  await openTab(page, /^Questions/);
  await getButton(page, text).click();
}

async function openCourseQuestions(page: Page) {
  await getButton(page, 'Your first 500 layers').first().click();
  await getButton(page, 'My questions').click();
}

async function openNewQuestion(page: Page) {
  await getButton(page, 'Your first 500 layers').first().click();
  await getButton(page, 'Ask question').click();
}

async function createConversation(server: DevServer) {
  const learner = await signInDemoUser(server, 'learner');
  const instructor = await signInDemoUser(server, 'instructor');
  const { items } = await learner.get<ThreadPage>('/threads');
  const { courseId = '' } = items.find((item) => item.instructor.id === instructor.user.id) ?? {};
  const course = await learner.get<CourseDetail>(`/courses/${courseId}`);
  const thread = await askQuestion(learner, courseId, 'Is this house too open for chicks?', {
    photoId: (await uploadPhoto(learner, 'message')).id,
    lessonId: course.modules[0]?.lessons[1]?.id,
    positionSec: 12,
  });
  await sendReply(instructor, thread, 'Yes. Close the sides with papyrus mats for the first three weeks.');
  await sendReply(learner, thread, 'Thank you, I will do it today.');
  return learner;
}

declareScreen('questions', {
  user: 'learner',
  open: (page) => openTab(page, /^Questions/),
  requests: ['/threads'],
  makeEmpty: makeEmptyPage,
});

declareScreen('course-questions', {
  user: 'learner',
  open: openCourseQuestions,
  requests: ['/threads'],
  makeEmpty: makeEmptyPage,
});

declareScreen('new-question', {
  user: 'learner',
  open: openNewQuestion,
  fillLongText: (page) => page.getByLabel('Your question').fill(OVERLONG_TEXT),
});

declareScreen('thread', {
  user: createConversation,
  open: (page) => openThread(page, 'Is this house too open'),
  requests: ['/threads/*', '/threads/*/messages'],
  fillLongText: (page) => page.getByLabel('Write a message').fill(OVERLONG_TEXT),
});

declareScreen('thread-close-sheet', {
  user: 'learner',
  open: async (page) => {
    await openThread(page, QUESTION);
    await getButton(page, 'Close question').click();
  },
});

declareScreen('thread-photo-sheet', {
  user: 'learner',
  open: async (page) => {
    await openThread(page, QUESTION);
    await getButton(page, 'Add a photo').click();
  },
});

declareScreen('thread-closed-with-draft', {
  user: 'learner',
  open: async (page) => {
    await openThread(page, QUESTION);
    await page.route('**/v1/threads/*/closure', async (route) => {
      const response = await route.fetch({
        method: 'GET',
        url: route.request().url().replace('/closure', ''),
      });
      await route.fulfill({ response, json: { ...(await response.json()), status: 'closed' } });
    });
    await page.getByLabel('Write a message').fill('How much water does each plant need in a day?');
    await getButton(page, 'Close question').click();
    await getButton(page, 'Close question').last().click();
  },
});

async function openRefusedQuestion(page: Page) {
  const refusal = { code: 'waiting_limit_reached', message: 'simulated refusal' };
  await page.route('**/v1/threads', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 409, json: refusal }) : route.fallback(),
  );
  await openNewQuestion(page);
  await page.getByLabel('Your question').fill('How much grit do 100 layers need in a week?');
  await getButton(page, 'Send question').click();
  await getButton(page, 'Send again').waitFor();
}

declareScreen('thread-refused', { user: 'learner', open: openRefusedQuestion });

declareScreen('thread-edit-sheet', {
  user: 'learner',
  open: async (page) => {
    await openRefusedQuestion(page);
    await getButton(page, 'Edit').click();
  },
});

declareScreen('inbox', {
  user: 'instructor',
  open: async (page) => {
    await openTab(page, /^Teach/);
    await getButton(page, /^See all/)
      .first()
      .click();
  },
  requests: ['/instructor/threads'],
  makeEmpty: makeEmptyPage,
});

declareScreen('overdue-questions', {
  user: 'reviewer',
  open: async (page) => {
    await openTab(page, /^Review/);
    await getButton(page, /overdue/).click();
  },
  requests: ['/review/overdue-threads'],
  makeEmpty: makeEmptyPage,
});
