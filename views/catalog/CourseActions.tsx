// The footer of a course: Buy, or Continue and Ask question for its buyer.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../stores/connectivityStore';
import { AskQuestionButton } from './AskQuestionButton';
import { BuyButton } from './BuyButton';

export function CourseActions({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (!course.canPlayAll) return <BuyButton course={course} />;

  return (
    <View className="flex-row gap-2">
      {course.isOwned && <AskQuestionButton course={course} />}
      <Button
        label={t(course.isOwned ? 'common:actions.continue' : 'detail.playLessons')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('Player', { courseId: course.id })}
        className="shrink grow basis-32"
      />
    </View>
  );
}
