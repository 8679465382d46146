// One course in a list. A featured card has a full-width picture.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseSummary } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { formatUgx } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';
import { RatingSummary } from './RatingSummary';

interface CourseCardProps {
  course: CourseSummary;
  isFeatured?: boolean;
}

export const CourseCard = memo(function CourseCard({ course, isFeatured = false }: CourseCardProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const { smallUrl, largeUrl } = course.thumbnail;
  const lessonSummary = joinMetadata(
    t('common:lessonCount', { count: course.lessonCount }),
    t(`common:languages.${course.spokenLanguage}`),
  );

  return (
    <Card
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      className={isFeatured ? '' : 'flex-row items-center gap-3 p-2.5'}
    >
      <RemoteImage
        url={isFeatured ? largeUrl : smallUrl}
        className={isFeatured ? 'aspect-[2/1] w-full' : 'min-h-[92px] w-[92px] self-stretch rounded-chip'}
      />
      <View className={isFeatured ? 'gap-1 p-3' : 'flex-1 gap-1'}>
        <Text variant={isFeatured ? 'section' : 'label'} weight="bold" numberOfLines={3}>
          {course.title}
        </Text>
        <View>
          <Text variant="metadata" numberOfLines={1}>
            {course.instructorName}
          </Text>
          <Text variant="metadata">{lessonSummary}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <RatingSummary rating={course.rating} />
          {course.isOwned ? (
            <Badge label={t('owned')} tone="success" icon="checkmark" />
          ) : (
            <Text variant={isFeatured ? 'section' : 'label'} weight="bold">
              {formatUgx(course.priceUgx)}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
});
