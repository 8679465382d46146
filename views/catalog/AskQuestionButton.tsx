// Starts a buyer's question to the instructor, or says why the instructor takes none.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CourseDetail, ThreadLesson } from '../../api/generated';
import { Button } from '../../components/Button';
import { showToast } from '../../stores/toastStore';

interface AskQuestionButtonProps {
  course: CourseDetail;
  /** Called on the press, so that the position is current without a render on each playback tick. */
  getLessonReference?: () => ThreadLesson;
}

export function AskQuestionButton({ course, getLessonReference }: AskQuestionButtonProps) {
  const { t } = useTranslation(['catalog', 'errors']);
  const navigation = useNavigation();

  function askQuestion() {
    if (course.instructor.isDeleted) showToast(t('errors:codes.instructor_unavailable'), 'info');
    else
      navigation.navigate('NewQuestion', {
        courseId: course.id,
        courseTitle: course.title,
        lesson: getLessonReference?.(),
      });
  }

  return (
    <Button
      label={t('askQuestion')}
      variant="tonal"
      size="compact"
      icon="chatbubble-ellipses"
      onPress={askQuestion}
      className="shrink grow"
    />
  );
}
