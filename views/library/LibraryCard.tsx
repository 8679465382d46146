// One owned course, with its progress and a button that continues it.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { LibraryCourse } from '../../api/generated';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../stores/connectivityStore';

export const LibraryCard = memo(function LibraryCard({ course }: { course: LibraryCourse }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: courseId, nextLesson, completedLessonCount, lessonCount } = course;
  const fraction = lessonCount > 0 ? completedLessonCount / lessonCount : 0;

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('CourseDetail', { courseId })}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <RemoteImage url={course.thumbnail.smallUrl} className="h-16 w-16 rounded-chip" />
          <View className="flex-1 gap-0.5">
            <Text variant="label" weight="bold" numberOfLines={3}>
              {course.title}
            </Text>
            <Text variant="metadata" color={nextLesson ? undefined : 'primary'} numberOfLines={2}>
              {nextLesson ? t('nextLesson', { title: nextLesson.title }) : t('completed')}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="play"
          variant="tonal"
          accessibilityLabel={t('play', { title: course.title })}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Player', { courseId, lessonId: nextLesson?.id })}
          className="-mr-1"
        />
      </View>
      <View className="flex-row items-center gap-2">
        <ProgressBar
          fraction={fraction}
          accessibilityLabel={t('progress', { completedLessonCount, lessonCount })}
          className="flex-1"
        />
        <Text variant="metadata" weight="semibold">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
    </Card>
  );
});
