// Below the video: the lesson's number and title, Ask question, Next lesson and the rating prompt.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetail, Lesson } from '../../api/generated';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCompletedCount } from '../../hooks/useLessonProgress';
import type { PlaybackController } from '../../services/playbackController';
import { useIsOffline } from '../../stores/connectivityStore';
import { findNextLesson, isLessonBlocked, listLessons } from '../../utils/lessonProgress';
import { AskQuestionButton } from '../catalog/AskQuestionButton';
import { RatingCard } from '../catalog/RatingCard';
import { TakedownButton } from '../review/TakedownButton';

interface LessonSummaryProps {
  course: CourseDetail;
  lesson: Lesson;
  controller: PlaybackController;
  onSelectLesson: (lessonId: string) => void;
}

export function LessonSummary({ course, lesson, controller, onSelectLesson }: LessonSummaryProps) {
  const { t } = useTranslation('player');
  const isOffline = useIsOffline();
  const lessons = listLessons(course);
  const playableLessons = lessons.filter((candidate) => !isLessonBlocked(candidate));
  const lessonNumber = lessons.indexOf(lesson) + 1;
  const nextLesson = findNextLesson(lessons, lesson.id);
  const isLessonCompleted = useCompletedCount([lesson]) > 0;
  const isCourseCompleted = useCompletedCount(playableLessons) === playableLessons.length;
  // The prompt stays after a rating, to thank the buyer and to let them correct it.
  const [wasRatedOnOpening] = useState(course.ownRating !== undefined);

  // The author and reviewers have no progress to wait for.
  const isNextUnlocked = isLessonCompleted || isLessonBlocked(lesson) || !course.isOwned;
  const getLessonReference = () => ({
    id: lesson.id,
    title: lesson.title,
    number: lessonNumber,
    positionSec: Math.floor(controller.store.getState().positionSec),
  });

  return (
    <View className="gap-3 px-4 pt-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="metadata">{t('lessonNumber', { lessonNumber, lessonCount: lessons.length })}</Text>
          <Text variant="heading" role="heading">
            {lesson.title}
          </Text>
        </View>
        {!isLessonBlocked(lesson) && (
          <TakedownButton target={{ subject: 'lesson', id: lesson.id, courseId: course.id }} />
        )}
      </View>
      {course.canPlayAll && (
        <View className="flex-row flex-wrap gap-2">
          {course.isOwned && <AskQuestionButton course={course} getLessonReference={getLessonReference} />}
          {nextLesson && (
            <Button
              label={t('nextLesson')}
              size="compact"
              trailingIcon={isNextUnlocked ? 'arrow-forward' : 'lock-closed'}
              isDisabled={!isNextUnlocked || isOffline}
              onPress={() => onSelectLesson(nextLesson.id)}
              className="shrink grow"
            />
          )}
        </View>
      )}
      {isLessonCompleted && isCourseCompleted && !isLessonBlocked(lesson) && (
        <Notice
          tone="success"
          icon="trophy"
          title={t('courseCompleted.title')}
          message={t('courseCompleted.message')}
        />
      )}
      {isLessonCompleted && !wasRatedOnOpening && <RatingCard course={course} />}
    </View>
  );
}
