// What a course lacks before it can be submitted. It is computed from the content on the phone, which can
// be ahead of the server's.
import type { AuthoredCourse } from '../api/generated';
import { type CourseContent, extractContent, listLessons } from './courseContent';
import { isDeepEqual } from './isDeepEqual';

export type Blocker =
  | { reason: 'application_rejected' | 'rejected_unchanged' | 'no_description' | 'no_modules' }
  | { reason: 'empty_module'; moduleTitle: string }
  | { reason: 'lesson_without_video' | 'lesson_not_ready'; count: number };

export function listSubmitBlockers(course: AuthoredCourse, content: CourseContent): Blocker[] {
  const readyVideoIds = listLessons(course.revision).flatMap(({ video }) =>
    video?.mediaState === 'ready' ? video.id : [],
  );
  const lessons = listLessons(content);
  const missingCount = lessons.filter(({ videoId }) => !videoId).length;
  const unreadyCount = lessons.filter(({ videoId }) => videoId && !readyVideoIds.includes(videoId)).length;
  const emptyModule = content.modules.find((module) => module.lessons.length === 0);

  const blockers: Blocker[] = [];
  if (course.submitBlockers.includes('application_rejected'))
    blockers.push({ reason: 'application_rejected' });
  if (course.revisionStatus === 'rejected' && isDeepEqual(content, extractContent(course.revision))) {
    blockers.push({ reason: 'rejected_unchanged' });
  }
  if (content.details.description === '') blockers.push({ reason: 'no_description' });
  if (content.modules.length === 0) blockers.push({ reason: 'no_modules' });
  if (emptyModule) blockers.push({ reason: 'empty_module', moduleTitle: emptyModule.title });
  if (missingCount > 0) blockers.push({ reason: 'lesson_without_video', count: missingCount });
  if (unreadyCount > 0) blockers.push({ reason: 'lesson_not_ready', count: unreadyCount });
  return blockers;
}
