// Plays the lesson that the Player's route names, from the position that it names or else the saved one.
import { useEffect, useEffectEvent } from 'react';

import { createClip } from '../../api/clips';
import type { CourseDetail, Lesson } from '../../api/generated';
import type { RootScreenProps } from '../../app/routes';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePlaybackController } from '../../hooks/usePlaybackController';
import { useProgressRecorder } from '../../hooks/useProgressRecorder';
import { useIsOffline, useIsOnWifi } from '../../stores/connectivityStore';
import { getLessonProgress } from '../../stores/progressStore';
import { canPlayLesson, getResumePosition } from '../../utils/lessonProgress';

export type PlayerParams = RootScreenProps<'Player'>['route']['params'];

export function useLessonPlayback(course: CourseDetail, lesson: Lesson, params: PlayerParams) {
  const controller = usePlaybackController();
  const isOnWifi = useIsOnWifi();
  const isOffline = useIsOffline();
  const isVisible = useIsScreenVisible();
  const isPlayable = canPlayLesson(course, lesson);
  useProgressRecorder(controller, lesson.id, course.isOwned);

  const openLesson = useEffectEvent(() => {
    if (!isPlayable) {
      controller.setClip(undefined);
      return;
    }
    // The route can name a lesson that a new revision has removed.
    const request = params.lessonId === lesson.id ? params : undefined;
    if (controller.store.getState().clipId !== lesson.id) {
      controller.setClip(createClip('lesson', lesson, getResumePosition(getLessonProgress(lesson))));
    }
    if (request?.positionSec !== undefined) controller.seekTo(request.positionSec);
    if (isVisible && !isOffline && (isOnWifi || request?.shouldPlay)) controller.play();
  });

  // `params` is a new object after each navigation, also to the lesson that is already open.
  useEffect(() => openLesson(), [controller, lesson.id, isPlayable, params]);

  return controller;
}
