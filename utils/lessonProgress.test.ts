// Completion, resuming and the order of lessons.
import type { LessonProgress } from '../api/generated';
import { buildLesson } from '../test/builders/catalog';
import {
  findContinueLesson,
  findNextLesson,
  getResumePosition,
  hasReachedCompletion,
  mergeProgress,
} from './lessonProgress';

function buildProgress(day: number, positionSec: number, completed = false): LessonProgress {
  return { positionSec, completed, watchedAt: `2027-01-0${day}T08:00:00Z` };
}

test.each([
  { positionSec: 89.9, durationSec: 100, expected: false },
  { positionSec: 90, durationSec: 100, expected: true },
  { positionSec: 0, durationSec: 0, expected: false },
])('completion at $positionSec of $durationSec s is $expected', ({ positionSec, durationSec, expected }) => {
  expect(hasReachedCompletion(positionSec, durationSec)).toBe(expected);
});

test('a merge keeps the later position', () => {
  expect(mergeProgress(buildProgress(2, 10), buildProgress(1, 50))).toEqual(buildProgress(2, 10));
});

test('a merge keeps the completion of the earlier record', () => {
  expect(mergeProgress(buildProgress(1, 95, true), buildProgress(2, 10))).toEqual(buildProgress(2, 10, true));
});

test('a lesson resumes at the preceding segment boundary', () => {
  expect(getResumePosition(buildProgress(1, 63))).toBe(60);
});

test('a completed lesson reopens at 0', () => {
  expect(getResumePosition(buildProgress(1, 63, true))).toBe(0);
});

describe('findContinueLesson', () => {
  const findLessonId = (...progressRecords: (LessonProgress | undefined)[]) =>
    findContinueLesson(progressRecords.map((progress, index) => buildLesson(index + 1, { progress })))?.id;

  test('returns the most recently watched incomplete lesson', () => {
    const actual = findLessonId(
      buildProgress(1, 5),
      undefined,
      buildProgress(2, 5),
      buildProgress(3, 95, true),
    );

    expect(actual).toBe('lesson-3');
  });

  test('returns the first incomplete lesson when none is started', () => {
    expect(findLessonId(buildProgress(1, 95, true), undefined, undefined)).toBe('lesson-2');
  });

  test('returns the first lesson of a completed course', () => {
    expect(findLessonId(buildProgress(1, 95, true), buildProgress(2, 95, true))).toBe('lesson-1');
  });

  test('skips a blocked lesson', () => {
    expect(findContinueLesson([buildLesson(1, { blockedReason: 'Unsafe dose' }), buildLesson(2)])?.id).toBe(
      'lesson-2',
    );
  });
});

test('the next lesson skips a blocked one', () => {
  const lessons = [buildLesson(1), buildLesson(2, { blockedReason: 'Unsafe dose' }), buildLesson(3)];

  expect(findNextLesson(lessons, 'lesson-1')?.id).toBe('lesson-3');
});

test('the last lesson has no next lesson', () => {
  expect(findNextLesson([buildLesson(1)], 'lesson-1')).toBeUndefined();
});
