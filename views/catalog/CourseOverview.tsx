// What a course is: title, figures, description and instructor.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetail } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatBytes } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';
import { InstructorCard } from './InstructorCard';
import { RatingSummary } from './RatingSummary';

const LONG_DESCRIPTION_LENGTH = 260;
const COLLAPSED_LINE_COUNT = 4;

export function CourseOverview({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = course.description.length > LONG_DESCRIPTION_LENGTH && !isExpanded;

  return (
    <View className="gap-3 px-4 pt-4">
      <View className="gap-2">
        <Text variant="heading" role="heading">
          {course.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <RatingSummary rating={course.rating} />
          <Text variant="metadata">
            {joinMetadata(
              t('common:lessonCount', { count: course.lessonCount }),
              formatDuration(course.durationSec),
              formatBytes(course.sizeBytes),
            )}
          </Text>
          <Badge label={t(`taughtIn.${course.spokenLanguage}`)} icon="volume-medium" />
        </View>
      </View>
      {!course.isListed && (
        <Notice message={t(course.isOwned ? 'detail.unlistedForBuyer' : 'detail.unlisted')} />
      )}
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{course.description}</Text>
      {isCollapsed && (
        <Button
          label={t('detail.readMore')}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(true)}
          className="-mb-2 -ml-3 -mt-4 self-start"
        />
      )}
      <InstructorCard instructor={course.instructor} />
      {course.isOwned && (
        <Card>
          <ListRow
            title={t('detail.questions')}
            icon="chatbubbles-outline"
            hasChevron
            onPress={() =>
              navigation.navigate('CourseQuestions', { courseId: course.id, courseTitle: course.title })
            }
          />
        </Card>
      )}
    </View>
  );
}
