// What a course lacks before submission.
import { buildAuthoredCourse, buildRevisionLesson, buildRevisionModule } from '../test/builders/authoring';
import { extractContent, updateLesson } from './courseContent';
import { listSubmitBlockers } from './submitBlockers';

function listBlockers(overrides: Parameters<typeof buildAuthoredCourse>[0]) {
  const course = buildAuthoredCourse(overrides);
  return listSubmitBlockers(course, extractContent(course.revision));
}

test('a course whose lessons are ready has no blocker', () => {
  expect(listBlockers({})).toEqual([]);
});

test('a course needs a module', () => {
  expect(listBlockers({ modules: [] })).toEqual([{ reason: 'no_modules' }]);
});

test('an empty module is named', () => {
  expect(listBlockers({ modules: [buildRevisionModule('Feeding', [])] })).toEqual([
    { reason: 'empty_module', moduleTitle: 'Feeding' },
  ]);
});

test('lessons without a video are counted', () => {
  const lessons = ['a', 'b'].map((title) => buildRevisionLesson(title, { video: undefined }));

  expect(listBlockers({ modules: [buildRevisionModule('Feeding', lessons)] })).toEqual([
    { reason: 'lesson_without_video', count: 2 },
  ]);
});

test('a video that the server has not seen is not ready', () => {
  const course = buildAuthoredCourse();
  const content = updateLesson(extractContent(course.revision), 'Bran', { videoId: 'new-video' });

  expect(listSubmitBlockers(course, content)).toEqual([{ reason: 'lesson_not_ready', count: 1 }]);
});

test('a rejected application blocks its course', () => {
  expect(listBlockers({ submitBlockers: ['application_rejected'] })).toEqual([
    { reason: 'application_rejected' },
  ]);
});
