// The picture at the top of a course, with the free preview for those who have not bought it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CourseDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { RemoteImage } from '../../components/RemoteImage';
import { useIsOffline } from '../../stores/connectivityStore';
import { isLessonBlocked, listLessons } from '../../utils/lessonProgress';
import { formatBytes } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';

export const COVER_HEIGHT = 200;

interface CourseCoverProps {
  course: CourseDetail;
  onSelectLesson: (lessonId: string) => void;
}

export function CourseCover({ course, onSelectLesson }: CourseCoverProps) {
  const { t } = useTranslation('catalog');
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const previewLesson = listLessons(course).find((lesson) => lesson.isPreview && !isLessonBlocked(lesson));

  return (
    <View className="justify-end p-3" style={{ height: COVER_HEIGHT + insets.top }}>
      <RemoteImage url={course.thumbnail.largeUrl} className="absolute inset-0" />
      {previewLesson && !course.canPlayAll && (
        <Button
          label={joinMetadata(t('detail.preview'), formatBytes(previewLesson.sizeBytes))}
          variant="surface"
          size="compact"
          icon="play"
          isDisabled={isOffline}
          onPress={() => onSelectLesson(previewLesson.id)}
          className="self-start"
        />
      )}
    </View>
  );
}
