// The Courses tab of the review queue. A course has too much content for a card, so each opens a screen.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PendingCourse } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { RemoteImage } from '../../components/RemoteImage';
import { useCourseQueue } from '../../hooks/useReview';
import { joinMetadata } from '../../utils/text';
import { EmptyReviewQueue } from './EmptyReviewQueue';
import { QueueRow } from './QueueRow';

function PendingCourseCard({ course }: { course: PendingCourse }) {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  return (
    <Card className="py-1">
      <QueueRow
        title={course.title}
        subtitle={joinMetadata(course.author.name, t('common:lessonCount', { count: course.lessonCount }))}
        submittedAt={course.submittedAt}
        leading={<RemoteImage url={course.thumbnail.smallUrl} className="h-16 w-16 rounded-chip" />}
        onPress={() => navigation.navigate('CourseReview', { courseId: course.id, isFromQueue: true })}
      >
        <View className="mt-1 flex-row">
          {course.isAuthorApproved ? (
            <Badge
              label={t(course.isUpdate ? 'badges.update' : 'badges.newCourse')}
              tone={course.isUpdate ? 'info' : 'success'}
            />
          ) : (
            <Badge label={t('badges.applicant')} tone="warning" className="shrink" />
          )}
        </View>
      </QueueRow>
    </Card>
  );
}

export function CourseQueue() {
  const query = useCourseQueue();
  return (
    <PagedList
      query={query}
      keyExtractor={(course) => course.id}
      renderItem={({ item }) => <PendingCourseCard course={item} />}
      emptyState={<EmptyReviewQueue subject="course" query={query} />}
    />
  );
}
