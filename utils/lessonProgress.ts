// The rules of watching a course: completion, the resume position, and which lesson comes next.
import type { CourseDetail, Lesson, LessonProgress } from '../api/generated';

const COMPLETION_RATIO = 0.9;
const SEGMENT_DURATION_SEC = 4;

export function hasReachedCompletion(positionSec: number, durationSec: number): boolean {
  return durationSec > 0 && positionSec >= durationSec * COMPLETION_RATIO;
}

/** Returns the later of two records of one lesson. Completion in either is kept. */
export function mergeProgress(
  serverProgress: LessonProgress | undefined,
  localProgress: LessonProgress | undefined,
): LessonProgress | undefined {
  if (!serverProgress || !localProgress) return serverProgress ?? localProgress;
  const isLocalLater = Date.parse(localProgress.watchedAt) >= Date.parse(serverProgress.watchedAt);
  const { positionSec, watchedAt } = isLocalLater ? localProgress : serverProgress;
  return { positionSec, watchedAt, completed: serverProgress.completed || localProgress.completed };
}

/** Rounds down to a segment boundary, where a weak connection resumes without a stall. */
export function getResumePosition(progress: LessonProgress | undefined): number {
  if (!progress || progress.completed) return 0;
  return progress.positionSec - (progress.positionSec % SEGMENT_DURATION_SEC);
}

export function listLessons(course: CourseDetail): Lesson[] {
  return course.modules.flatMap((module) => module.lessons);
}

export function isLessonBlocked(lesson: Lesson): boolean {
  return lesson.blockedReason !== undefined;
}

export function isLessonLocked(course: CourseDetail, lesson: Lesson): boolean {
  return !course.canPlayAll && !lesson.isPreview;
}

/** The author and reviewers can still play a blocked lesson. */
export function canPlayLesson(course: CourseDetail, lesson: Lesson): boolean {
  return isLessonBlocked(lesson) ? course.canPlayAll && !course.isOwned : !isLessonLocked(course, lesson);
}

/** Returns the most recently watched incomplete lesson, else the first incomplete one, else the first. */
export function findContinueLesson(lessons: Lesson[]): Lesson | undefined {
  const playableLessons = lessons.filter((lesson) => !isLessonBlocked(lesson));
  const getWatchTime = ({ progress }: Lesson) => (progress ? Date.parse(progress.watchedAt) : 0);
  const latestLesson = playableLessons
    .filter((lesson) => !lesson.progress?.completed)
    .reduce<Lesson | undefined>(
      (latest, lesson) => (!latest || getWatchTime(lesson) > getWatchTime(latest) ? lesson : latest),
      undefined,
    );
  return latestLesson ?? playableLessons[0] ?? lessons[0];
}

export function findNextLesson(lessons: Lesson[], lessonId: string): Lesson | undefined {
  const lessonIndex = lessons.findIndex((lesson) => lesson.id === lessonId);
  return lessons.slice(lessonIndex + 1).find((lesson) => !isLessonBlocked(lesson));
}
