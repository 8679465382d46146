// Who teaches a course, and how soon they answer. A tap opens their bio and a link to their courses.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InstructorProfile } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { joinMetadata } from '../../utils/text';

const PROMISED_ANSWER_HOURS = 48;

export function InstructorCard({ instructor }: { instructor: InstructorProfile }) {
  const { t } = useTranslation(['catalog', 'common', 'errors']);
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (instructor.isDeleted)
    return <Notice tone="neutral" message={t('errors:codes.instructor_unavailable')} />;

  const experience = joinMetadata(
    instructor.enterprises.map((enterprise) => t(`common:categories.${enterprise}`)).join(', '),
    t('common:yearsFarming', { count: instructor.yearsFarming }),
    instructor.district,
  );
  const answerTime =
    instructor.medianAnswerSec === undefined
      ? t('instructor.promisedAnswerTime', { hours: PROMISED_ANSWER_HOURS })
      : t('instructor.usualAnswerTime', { count: Math.max(1, Math.ceil(instructor.medianAnswerSec / 3600)) });

  function openCourses() {
    setIsSheetVisible(false);
    navigation.navigate('InstructorCourses', {
      instructorId: instructor.id,
      instructorName: instructor.name,
    });
  }

  return (
    <>
      <Card onPress={() => setIsSheetVisible(true)} className="flex-row items-center gap-3 p-3">
        <Avatar name={instructor.name} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <Text variant="label" weight="bold" numberOfLines={2} className="shrink">
              {instructor.name}
            </Text>
            <Icon name="checkmark-circle" size={16} color="primary" />
          </View>
          <Text variant="metadata">{experience}</Text>
          <Text variant="metadata" color="primary">
            {answerTime}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Card>
      <BottomSheet
        isVisible={isSheetVisible}
        title={instructor.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="metadata">{experience}</Text>
        <Text>{instructor.bio}</Text>
        <Notice tone="neutral" icon="shield-checkmark" message={t('instructor.vetted')} />
        <Button label={t('instructor.seeCourses')} variant="tonal" icon="school" onPress={openCourses} />
      </BottomSheet>
    </>
  );
}
