// The lesson and position at which a question was asked. Pressing it plays the lesson from there.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { ThreadLesson } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { formatClock } from '../../../utils/duration';

export function LessonReference({ courseId, lesson }: { courseId: string; lesson: ThreadLesson }) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const label = t('message.lesson', { number: lesson.number, time: formatClock(lesson.positionSec) });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${lesson.title}`}
      onPress={() =>
        navigation.navigate('Player', { courseId, lessonId: lesson.id, positionSec: lesson.positionSec })
      }
      className="-my-2 min-h-12 justify-center self-start active:opacity-60"
    >
      <Badge label={label} tone="warning" icon="play" />
    </Pressable>
  );
}
