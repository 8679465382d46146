// The course editor in each state of a course, with its forms and sheets.
import type { Page } from '@playwright/test';

import type { AuthoredCourse, Video } from '../../api/generated';
import { MAX_DESCRIPTION_LENGTH } from '../../constants/limits';
import { buildRevisionLesson, buildRevisionModule } from '../builders/authoring';
import { VIDEO_PATH } from '../e2e/harness/paths';
import {
  chooseFromGallery,
  chooseLessonAction,
  getLessonRow,
  openCourseEditor,
  openTeachTab,
  pressButton,
} from '../e2e/steps/instructor';
import { declareScreen } from './harness/declareScreen';
import { rewriteResponses } from './harness/responses';

const DRAFT_TITLE = 'Hatching your own chicks';
const LESSON_TITLE = 'Selecting eggs';
const COURSE_REQUEST = '/instructor/courses/*';

const openDraft = (page: Page) => openCourseEditor(page, DRAFT_TITLE);
const openPublishedCourse = (page: Page) =>
  openCourseEditor(page, 'Your first 500 layers, from chick to tray');

/** Declares a screen that `open` reaches from the editor of the demo instructor's draft. */
function declareDraftScreen(name: string, open: (page: Page) => Promise<unknown>) {
  declareScreen(name, {
    user: 'instructor',
    connectionType: 'cellular',
    open: async (page) => {
      await openDraft(page);
      await open(page);
    },
  });
}

async function pickLessonVideo(page: Page) {
  await chooseLessonAction(page, LESSON_TITLE, 'Replace video');
  await chooseFromGallery(page, VIDEO_PATH);
  await page.getByText('Your video').waitFor();
}

declareScreen('new-course', {
  user: 'instructor',
  open: async (page) => {
    await openTeachTab(page);
    await pressButton(page, 'New course');
  },
  fillLongText: async (page) => {
    await page.getByLabel('Description').fill(''.padEnd(MAX_DESCRIPTION_LENGTH + 1, 'Mix your own feed. '));
    await pressButton(page, 'Create course');
  },
});

declareScreen('editor', {
  user: 'instructor',
  open: openDraft,
  requests: [COURSE_REQUEST],
  makeEmpty: (course: AuthoredCourse) => ({ ...course, revision: { ...course.revision, modules: [] } }),
});

declareScreen('editor-published', { user: 'instructor', open: openPublishedCourse });

declareScreen('editor-in-review', {
  user: 'applicant',
  open: async (page) => {
    await openTeachTab(page);
    await pressButton(page, /In review/);
  },
});

declareScreen('editor-rejected', {
  user: 'instructor',
  open: async (page) => {
    const buildLesson = (title: string, video?: Omit<Video, 'id'>) =>
      buildRevisionLesson(title, { video: video && { id: title, ...video } });
    const lessons = [
      buildRevisionLesson('What a chick needs'),
      buildLesson('Buying an incubator', { mediaState: 'processing' }),
      buildLesson('Turning the eggs', { mediaState: 'failed', failure: 'duration_exceeded' }),
      buildLesson('Candling', { mediaState: 'uploading' }),
      buildLesson('Selling day-old chicks'),
      buildRevisionLesson('Vaccines', { blockedReason: 'The dose is unsafe.' }),
    ];
    await rewriteResponses<AuthoredCourse>(page, [COURSE_REQUEST], (course) => ({
      ...course,
      status: 'rejected',
      revisionStatus: 'rejected',
      reviewReason: 'We cannot hear you in the second lesson.',
      revision: { ...course.revision, modules: [buildRevisionModule('Hatching', lessons)] },
    }));
    await openDraft(page);
  },
});

declareDraftScreen('editor-uploading', async (page) => {
  // The draft is left unsaved, so that each capture starts from the same course.
  await page.route(/\/draft$|\/chunks\//, () => {});
  await pickLessonVideo(page);
  await pressButton(page, /^Upload \d/);
});

declareDraftScreen('editor-save-refused', async (page) => {
  await page.route(/\/draft$/, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'simulated refusal' } }),
  );
  await pressButton(page, 'Add module');
  await page.getByLabel('Module title').fill('Brooding');
  await pressButton(page, 'Save');
});

declareDraftScreen('course-details', (page) => pressButton(page, /You earn/));
declareDraftScreen('module-menu-sheet', (page) => pressButton(page, /^Options for/));
declareDraftScreen('lesson-title-sheet', (page) => pressButton(page, /^Add lesson/));
declareDraftScreen('lesson-menu-sheet', (page) => getLessonRow(page, LESSON_TITLE).click());
declareDraftScreen('lesson-delete-sheet', (page) => chooseLessonAction(page, LESSON_TITLE, 'Delete lesson'));
declareDraftScreen('lesson-video-sheet', (page) => chooseLessonAction(page, LESSON_TITLE, 'Replace video'));
declareDraftScreen('lesson-upload-sheet', pickLessonVideo);
declareDraftScreen('course-delete-sheet', (page) => pressButton(page, 'Delete course'));

declareDraftScreen('recording-lost-sheet', async (page) => {
  await chooseLessonAction(page, LESSON_TITLE, 'Replace video');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Record a video');
  await fileChooser;
  await page.reload();
  await page.getByText('Your recording was not saved').waitFor();
});
