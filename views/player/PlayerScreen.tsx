// Chooses the lesson to play: the one that the route names, or else the one that Continue leads to.
import { useState } from 'react';

import type { CourseDetail, Lesson } from '../../api/generated';
import type { RootScreenProps } from '../../app/routes';
import { useCourse } from '../../hooks/useCourses';
import { getLessonProgress } from '../../stores/progressStore';
import { findContinueLesson, listLessons } from '../../utils/lessonProgress';
import { CoursePlaceholder, isCourseUnavailable } from '../catalog/CoursePlaceholder';
import { LessonPlayer } from './LessonPlayer';

function findContinueLessonId(lessons: Lesson[]): string | undefined {
  return findContinueLesson(lessons.map((lesson) => ({ ...lesson, progress: getLessonProgress(lesson) })))
    ?.id;
}

function useSelectedLesson(
  course: CourseDetail | undefined,
  lessonId: string | undefined,
): Lesson | undefined {
  // Chosen once, or completing the lesson would replace it in the middle of playback.
  const [continueLessonId, setContinueLessonId] = useState<string>();
  const lessons = course ? listLessons(course) : [];
  const selectedLesson =
    lessons.find(({ id }) => id === lessonId) ?? lessons.find(({ id }) => id === continueLessonId);
  if (!selectedLesson && lessons.length > 0) setContinueLessonId(findContinueLessonId(lessons));
  return selectedLesson;
}

export function PlayerScreen({ navigation, route: { params } }: RootScreenProps<'Player'>) {
  const query = useCourse(params.courseId);
  const course = query.data;
  const lesson = useSelectedLesson(course, params.lessonId);
  if (!course || !lesson || isCourseUnavailable(query)) return <CoursePlaceholder query={query} />;

  return (
    <LessonPlayer
      course={course}
      lesson={lesson}
      params={params}
      onOpenLesson={(request) => navigation.replaceParams({ courseId: course.id, ...request })}
      onRefresh={query.refetch}
    />
  );
}
