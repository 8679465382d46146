// Merging the edits of two phones.
import { buildAuthoredCourse, buildRevisionLesson, buildRevisionModule } from '../test/builders/authoring';
import {
  type CourseContent,
  extractContent,
  insertLesson,
  moveLesson,
  removeLesson,
  removeModule,
  updateLesson,
} from './courseContent';
import { mergeCourseContent } from './mergeCourseContent';

const modules = [
  buildRevisionModule('M1', [buildRevisionLesson('a'), buildRevisionLesson('b'), buildRevisionLesson('c')]),
  buildRevisionModule('M2', []),
  buildRevisionModule('M3', []),
];
const base = extractContent(buildAuthoredCourse({ modules }).revision);

const addLesson = (title: string, moduleId: string, index: number) =>
  insertLesson(base, { id: title, title }, { moduleId, index });

function mergeOutline(local: CourseContent, remote: CourseContent): string {
  const merged = mergeCourseContent({ base, local, remote });
  return merged.modules
    .map(({ title, lessons }) => `${title}(${lessons.map((lesson) => lesson.title)})`)
    .join(' ');
}

test('changes to different details are both kept', () => {
  const local = { ...base, details: { ...base.details, thumbnailPhotoId: 'photo-1' } };
  const remote = { ...base, details: { ...base.details, priceUgx: 30_000 } };

  const actual = mergeCourseContent({ base, local, remote }).details;

  expect(actual).toEqual({ ...base.details, thumbnailPhotoId: 'photo-1', priceUgx: 30_000 });
});

test('the local value wins when both changed it', () => {
  const actual = mergeOutline(
    updateLesson(base, 'a', { title: 'local' }),
    updateLesson(base, 'a', { title: 'remote' }),
  );

  expect(actual).toBe('M1(local,b,c) M2() M3()');
});

test('a local rename and a remote video of one lesson are both kept', () => {
  const local = updateLesson(base, 'a', { title: 'renamed' });
  const remote = updateLesson(base, 'a', { videoId: 'video-2' });

  const actual = mergeCourseContent({ base, local, remote }).modules[0]?.lessons[0];

  expect(actual).toEqual({ id: 'a', title: 'renamed', videoId: 'video-2' });
});

test('lessons added on both phones keep their positions', () => {
  expect(mergeOutline(addLesson('x', 'M1', 1), addLesson('y', 'M1', 3))).toBe('M1(a,x,b,c,y) M2() M3()');
});

test('deletions on both phones apply', () => {
  expect(mergeOutline(removeLesson(base, 'a'), removeLesson(base, 'c'))).toBe('M1(b) M2() M3()');
});

test('a lesson that one phone deleted and the other changed is kept', () => {
  expect(mergeOutline(removeLesson(base, 'b'), updateLesson(base, 'b', { title: 'z' }))).toBe(
    'M1(a,z,c) M2() M3()',
  );
});

test('a deleted module is kept for a lesson that the other phone added to it', () => {
  expect(mergeOutline(addLesson('x', 'M2', 0), removeModule(base, 'M2'))).toBe('M1(a,b,c) M2(x) M3()');
});

test.each(['local', 'remote'])('a %s reordering survives a rename on the other phone', (side) => {
  const reordered = moveLesson(base, 'c', { moduleId: 'M1', index: 0 });
  const renamed = updateLesson(base, 'a', { title: 'z' });

  const actual = side === 'local' ? mergeOutline(reordered, renamed) : mergeOutline(renamed, reordered);

  expect(actual).toBe('M1(c,z,b) M2() M3()');
});

test('a lesson moved to two different modules stays one lesson', () => {
  const local = moveLesson(base, 'c', { moduleId: 'M2', index: 0 });
  const remote = moveLesson(base, 'c', { moduleId: 'M3', index: 0 });

  expect(mergeOutline(local, remote)).toBe('M1(a,b) M2(c) M3()');
});
