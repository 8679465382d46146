// The screens for finding a course: the catalog, search, a course's detail and My Library.
import type { Page } from '@playwright/test';

import type { CourseDetail } from '../../api/generated';
import { getButton } from '../e2e/steps/learner';
import { declareScreen, makeEmptyPage } from './harness/declareScreen';
import { rewriteResponses } from './harness/responses';
import { createVisitor, openCourse } from './steps/learner';

async function openInstructorSheet(page: Page) {
  await openCourse(page);
  await getButton(page, /years farming/).click();
}

declareScreen('courses', { user: 'learner', requests: ['/courses'], makeEmpty: makeEmptyPage });

declareScreen('search', { user: 'learner', open: (page) => getButton(page, 'Search').click() });

declareScreen('search-results', {
  user: 'learner',
  open: async (page) => {
    await getButton(page, 'Search').click();
    await page.getByLabel('Search courses').fill('feed');
    await page.getByLabel('Search courses').press('Enter');
  },
  requests: ['/courses'],
  makeEmpty: makeEmptyPage,
});

declareScreen('course', { user: createVisitor, open: openCourse, requests: ['/courses/*'] });

declareScreen('course-owned', { user: 'learner', open: openCourse });

declareScreen('course-unlisted', {
  user: 'learner',
  open: async (page) => {
    await rewriteResponses(page, ['/courses/*'], (course: CourseDetail) => ({ ...course, isListed: false }));
    await openCourse(page);
  },
});

declareScreen('course-unavailable', {
  user: createVisitor,
  open: async (page) => {
    const refusal = { code: 'not_found', message: 'simulated refusal' };
    await page.route('**/v1/courses/*', (route) => route.fulfill({ status: 404, json: refusal }));
    await openCourse(page);
  },
});

declareScreen('course-instructor-sheet', { user: 'learner', open: openInstructorSheet });

declareScreen('instructor-courses', {
  user: 'learner',
  open: async (page) => {
    await page.getByRole('tab', { name: 'Shorts' }).click();
    await getButton(page, /^See .*'s courses/).click();
  },
  requests: ['/courses'],
  makeEmpty: makeEmptyPage,
  connectionType: 'cellular',
});

declareScreen('library', {
  user: 'learner',
  open: (page) => page.getByRole('tab', { name: 'My Library' }).click(),
  requests: ['/library'],
  makeEmpty: makeEmptyPage,
});
