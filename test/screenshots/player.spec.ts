// The lesson player in each of its states, and the shorts feed.
import type { Page } from '@playwright/test';

import type { CourseDetail, Lesson } from '../../api/generated';
import { expectPlayback, getButton } from '../e2e/steps/learner';
import { declareScreen, makeEmptyPage } from './harness/declareScreen';
import { rewriteResponses } from './harness/responses';
import { createVisitor, openCourse } from './steps/learner';

async function openPlayer(page: Page) {
  await openCourse(page);
  await getButton(page, 'Continue').click();
}

async function pauseVideo(page: Page) {
  await expectPlayback(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
}

function changeLessons(page: Page, changes: Partial<Lesson>) {
  return rewriteResponses(page, ['/courses/*'], (course: CourseDetail) => ({
    ...course,
    ownRating: undefined,
    modules: course.modules.map((module) => ({
      ...module,
      lessons: module.lessons.map((lesson) => ({ ...lesson, ...changes })),
    })),
  }));
}

declareScreen('player', { user: 'learner', open: openPlayer, connectionType: 'cellular' });

declareScreen('player-preview', {
  user: createVisitor,
  open: async (page) => {
    await openCourse(page);
    await getButton(page, /^Free preview/).click();
    await pauseVideo(page);
  },
});

declareScreen('player-full-screen', {
  user: 'learner',
  open: async (page) => {
    await openPlayer(page);
    await pauseVideo(page);
    await getButton(page, 'Full screen').click();
  },
});

declareScreen('player-error', {
  user: 'learner',
  open: async (page) => {
    await page.route('**/v1/lessons/*/playback', (route) => route.abort('timedout'));
    await openPlayer(page);
    await getButton(page, 'Retry').waitFor();
  },
});

declareScreen('player-completed', {
  user: 'learner',
  open: async (page) => {
    await changeLessons(page, {
      progress: { positionSec: 0, completed: true, watchedAt: '2027-01-05T08:00:00Z' },
    });
    await openPlayer(page);
  },
  connectionType: 'cellular',
});

declareScreen('player-blocked', {
  user: 'learner',
  open: async (page) => {
    await changeLessons(page, { blockedReason: 'The dose in this lesson can kill chicks.' });
    await openPlayer(page);
  },
});

declareScreen('shorts', {
  user: 'learner',
  open: (page) => page.getByRole('tab', { name: 'Shorts' }).click(),
  requests: ['/shorts'],
  makeEmpty: makeEmptyPage,
  connectionType: 'cellular',
});
