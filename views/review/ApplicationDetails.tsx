// What a reviewer vets in an application: the bio, the farm photos, the first course and a number to call.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FirstCourse, PendingApplication } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatPhone } from '../../utils/phone';
import { FarmPhotos } from './FarmPhotos';

function FirstCourseRow({ course }: { course: FirstCourse | undefined }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  if (!course) return <ListRow icon="film-outline" color="onSurfaceVariant" title={t('firstCourse.none')} />;

  const isInReview = course.status === 'in_review';
  const state = isInReview ? 'inReview' : course.status === 'rejected' ? 'rejected' : 'draft';
  return (
    <ListRow
      icon="film-outline"
      title={course.title}
      titleWeight="semibold"
      subtitle={t(`firstCourse.${state}`)}
      hasChevron={isInReview}
      onPress={isInReview ? () => navigation.navigate('CourseReview', { courseId: course.id }) : undefined}
    />
  );
}

export function ApplicationDetails({ item }: { item: PendingApplication }) {
  const { t } = useTranslation('review');
  const openUrl = useOpenUrl();
  return (
    <>
      <Text>{item.bio}</Text>
      <FarmPhotos photos={item.photos} />
      <View className="rounded-control bg-background">
        <FirstCourseRow course={item.firstCourse} />
        <View className="mx-3.5 border-t border-outline" />
        <ListRow
          icon="call-outline"
          title={t('call', { phone: formatPhone(item.phone) })}
          hasChevron
          onPress={() => openUrl(`tel:${item.phone}`)}
        />
      </View>
    </>
  );
}
