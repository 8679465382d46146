// The editable content of a course, and the pure edits that the course editor makes to it.
import type { CourseDraft, LessonDraft, ModuleDraft, Revision } from '../api/generated';

export type CourseContent = Omit<CourseDraft, 'baseVersion'>;
export type CourseEdit = (content: CourseContent) => CourseContent;

export function extractContent({ details, modules }: Revision): CourseContent {
  return {
    details,
    modules: modules.map((module) => ({
      ...module,
      lessons: module.lessons.map(({ id, title, video }) => ({ id, title, videoId: video?.id })),
    })),
  };
}

export function listLessons<Lesson>({ modules }: { modules: { lessons: Lesson[] }[] }): Lesson[] {
  return modules.flatMap((module) => module.lessons);
}

export function listVideoIds(content: Pick<CourseContent, 'modules'>): string[] {
  return listLessons(content).flatMap((lesson) => lesson.videoId ?? []);
}

function mapModules(content: CourseContent, transform: (module: ModuleDraft) => ModuleDraft): CourseContent {
  return { ...content, modules: content.modules.map(transform) };
}

function mapLessons(content: CourseContent, transform: (lesson: LessonDraft) => LessonDraft): CourseContent {
  return mapModules(content, (module) => ({ ...module, lessons: module.lessons.map(transform) }));
}

function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function addModule(content: CourseContent, id: string, title: string): CourseContent {
  return { ...content, modules: [...content.modules, { id, title, lessons: [] }] };
}

export function renameModule(content: CourseContent, id: string, title: string): CourseContent {
  return mapModules(content, (module) => (module.id === id ? { ...module, title } : module));
}

export function removeModule(content: CourseContent, id: string): CourseContent {
  return { ...content, modules: content.modules.filter((module) => module.id !== id) };
}

export function moveModule(content: CourseContent, id: string, index: number): CourseContent {
  const movedModule = content.modules.find((module) => module.id === id);
  if (!movedModule) return content;
  return { ...content, modules: insertItem(removeModule(content, id).modules, index, movedModule) };
}

export interface LessonPosition {
  moduleId: string;
  index: number;
}

export function insertLesson(
  content: CourseContent,
  lesson: LessonDraft,
  { moduleId, index }: LessonPosition,
): CourseContent {
  return mapModules(content, (module) =>
    module.id === moduleId ? { ...module, lessons: insertItem(module.lessons, index, lesson) } : module,
  );
}

export function updateLesson(
  content: CourseContent,
  id: string,
  changes: Partial<Omit<LessonDraft, 'id'>>,
): CourseContent {
  return mapLessons(content, (lesson) => (lesson.id === id ? { ...lesson, ...changes } : lesson));
}

export function removeLesson(content: CourseContent, id: string): CourseContent {
  return mapModules(content, (module) => ({
    ...module,
    lessons: module.lessons.filter((lesson) => lesson.id !== id),
  }));
}

export function moveLesson(content: CourseContent, id: string, position: LessonPosition): CourseContent {
  const movedLesson = listLessons(content).find((lesson) => lesson.id === id);
  return movedLesson ? insertLesson(removeLesson(content, id), movedLesson, position) : content;
}

/** The position one step up (-1) or down (1), which is in the next module at a module's edge. */
export function findAdjacentPosition(
  { modules }: CourseContent,
  lessonId: string,
  step: -1 | 1,
): LessonPosition | undefined {
  const isTarget = (lesson: LessonDraft) => lesson.id === lessonId;
  const moduleIndex = modules.findIndex((module) => module.lessons.some(isTarget));
  const module = modules[moduleIndex];
  if (!module) return undefined;

  const index = module.lessons.findIndex(isTarget) + step;
  if (module.lessons[index]) return { moduleId: module.id, index };

  const adjacentModule = modules[moduleIndex + step];
  return (
    adjacentModule && { moduleId: adjacentModule.id, index: step === 1 ? 0 : adjacentModule.lessons.length }
  );
}

export function omitVideos(content: CourseContent, videoIds: string[]): CourseContent {
  return mapLessons(content, (lesson) =>
    lesson.videoId && videoIds.includes(lesson.videoId) ? { ...lesson, videoId: undefined } : lesson,
  );
}
