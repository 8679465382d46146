// What the state of an instructor's course means for its screens.
import type { AuthoredCourseSummary, CourseStatus } from '../api/generated';
import type { Tone } from '../constants/theme';

export const COURSE_STATUS_TONES: Record<CourseStatus, Tone> = {
  draft: 'warning',
  in_review: 'info',
  published: 'success',
  rejected: 'error',
  unlisted: 'neutral',
};

// Courses that wait for the instructor come first.
const STATUS_ORDER: CourseStatus[] = ['rejected', 'draft', 'in_review', 'published', 'unlisted'];

export function hasLiveRevision({ status }: { status: CourseStatus }): boolean {
  return status === 'published' || status === 'unlisted';
}

export function sortCoursesByStatus(courses: AuthoredCourseSummary[]): AuthoredCourseSummary[] {
  return STATUS_ORDER.flatMap((status) =>
    courses.filter((course) => (course.revisionStatus ?? course.status) === status),
  );
}
