// Moving a lesson one step.
import { buildAuthoredCourse, buildRevisionLesson, buildRevisionModule } from '../test/builders/authoring';
import { extractContent, findAdjacentPosition } from './courseContent';

const modules = [
  buildRevisionModule('M1', [buildRevisionLesson('a'), buildRevisionLesson('b')]),
  buildRevisionModule('M2', [buildRevisionLesson('c')]),
];
const content = extractContent(buildAuthoredCourse({ modules }).revision);

test('a lesson moves within its module', () => {
  expect(findAdjacentPosition(content, 'a', 1)).toEqual({ moduleId: 'M1', index: 1 });
});

test("a module's last lesson moves down to the start of the next module", () => {
  expect(findAdjacentPosition(content, 'b', 1)).toEqual({ moduleId: 'M2', index: 0 });
});

test("a module's first lesson moves up to the end of the previous module", () => {
  expect(findAdjacentPosition(content, 'c', -1)).toEqual({ moduleId: 'M1', index: 2 });
});

test.each([
  ['a', -1],
  ['c', 1],
] as const)('lesson %s cannot move past the edge of the course', (lessonId, step) => {
  expect(findAdjacentPosition(content, lessonId, step)).toBeUndefined();
});
