// A lesson's video above the outline of its course.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetail, Lesson } from '../../api/generated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VideoMessage } from '../../components/video/VideoMessage';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { useFullScreen } from '../../hooks/useFullScreen';
import { canPlayLesson, isLessonBlocked } from '../../utils/lessonProgress';
import { BuyButton } from '../catalog/BuyButton';
import { CourseOutline } from '../catalog/CourseOutline';
import { LessonSummary } from './LessonSummary';
import { type PlayerParams, useLessonPlayback } from './useLessonPlayback';

interface LessonPlayerProps {
  course: CourseDetail;
  lesson: Lesson;
  params: PlayerParams;
  onOpenLesson: (request: Pick<PlayerParams, 'lessonId' | 'shouldPlay'>) => void;
  onRefresh: () => Promise<unknown>;
}

export function LessonPlayer({ course, lesson, params, onOpenLesson, onRefresh }: LessonPlayerProps) {
  const { t } = useTranslation(['catalog', 'errors']);
  const controller = useLessonPlayback(course, lesson, params);
  const { isFullScreen, toggleFullScreen } = useFullScreen(controller);

  function renderVideo() {
    if (!canPlayLesson(course, lesson)) {
      return isLessonBlocked(lesson) ? (
        <VideoMessage icon="ban" message={t('lesson.blocked', { reason: lesson.blockedReason })} />
      ) : (
        <VideoMessage icon="lock-closed" message={t('errors:codes.not_entitled')} />
      );
    }
    return (
      <VideoPlayer
        controller={controller}
        posterUrl={course.thumbnail.largeUrl}
        sizeBytes={lesson.sizeBytes}
        isFullScreen={isFullScreen}
        onToggleFullScreen={toggleFullScreen}
      />
    );
  }

  return (
    <Screen
      header={!isFullScreen && <ScreenHeader title={course.title} subtitle={course.instructor.name} />}
      footer={!isFullScreen && !course.canPlayAll && <BuyButton course={course} />}
      hasTopInset={!isFullScreen}
      hasBottomInset={!isFullScreen}
    >
      <View className={isFullScreen ? 'flex-1' : 'aspect-video w-full'}>{renderVideo()}</View>
      {!isFullScreen && (
        <View className="flex-1">
          <OfflineBanner detail={t('detail.offlinePlay')} />
          <CourseOutline
            // Each lesson starts with its own title and buttons in view.
            key={lesson.id}
            course={course}
            currentLessonId={lesson.id}
            onSelectLesson={(lessonId) => onOpenLesson({ lessonId, shouldPlay: true })}
            onRefresh={onRefresh}
            header={
              <LessonSummary
                course={course}
                lesson={lesson}
                controller={controller}
                // Unlike a row, Next lesson shows no size, so on mobile data it leads to the play prompt.
                onSelectLesson={(lessonId) => onOpenLesson({ lessonId })}
              />
            }
          />
        </View>
      )}
    </Screen>
  );
}
