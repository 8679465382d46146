// Comparing a submitted revision with the live one.
import { buildSubmittedLesson, buildSubmittedRevision } from '../test/builders/review';
import { compareRevisions } from './revisionChanges';

const HOUSING = buildSubmittedLesson('Housing');
const FEEDING = buildSubmittedLesson('Feeding');
const LIVE = buildSubmittedRevision({}, [HOUSING, FEEDING]);

test('an identical revision has no changes', () => {
  expect(compareRevisions(buildSubmittedRevision(), LIVE)).toEqual({
    changedFields: [],
    hasNewThumbnail: false,
    itemChanges: new Map(),
    newLessonCount: 0,
    newVideoCount: 0,
    renamedCount: 0,
    removedLessons: [],
    isReordered: false,
  });
});

test('each changed detail is named', () => {
  const actual = compareRevisions(buildSubmittedRevision({ priceUgx: 25_000, description: 'New.' }), LIVE);

  expect(actual.changedFields).toEqual(['priceUgx', 'description']);
});

test('an inserted lesson is new, and does not count as a reordering', () => {
  const actual = compareRevisions(
    buildSubmittedRevision({}, [HOUSING, buildSubmittedLesson('Water'), FEEDING]),
    LIVE,
  );

  expect(actual).toMatchObject({ newLessonCount: 1, isReordered: false });
  expect([...actual.itemChanges.keys()]).toEqual(['Water']);
});

test('a lesson keeps its identity through a new title and video', () => {
  const edited = buildSubmittedLesson('Feeding', { title: 'Mixing feed', videoId: 'another video' });

  const actual = compareRevisions(buildSubmittedRevision({}, [HOUSING, edited]), LIVE);

  expect(actual.itemChanges.get('Feeding')).toEqual({
    isNew: false,
    hasNewVideo: true,
    previousTitle: 'Feeding',
  });
});

test('removing the first lesson changes the preview', () => {
  const actual = compareRevisions(buildSubmittedRevision({}, [FEEDING]), LIVE);

  expect(actual).toMatchObject({ removedLessons: [HOUSING], newPreview: FEEDING, isReordered: false });
});

test('swapped lessons are a reordering', () => {
  expect(compareRevisions(buildSubmittedRevision({}, [FEEDING, HOUSING]), LIVE).isReordered).toBe(true);
});

test('a lesson that moves to another module is a reordering', () => {
  const submitted = buildSubmittedRevision({}, [HOUSING]);
  submitted.modules.push({ id: 'module-2', title: 'Daily work', lessons: [FEEDING] });

  expect(compareRevisions(submitted, LIVE)).toMatchObject({ isReordered: true, newLessonCount: 0 });
});
