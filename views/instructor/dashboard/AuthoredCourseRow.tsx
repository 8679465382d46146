// One of the instructor's courses: its state, its learners, and the reviewer's reason if there is one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AuthoredCourseSummary } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useCourseDraftStore } from '../../../stores/courseDraftStore';
import { listCourseUploads, useUploadStore } from '../../../stores/uploadStore';
import { COURSE_STATUS_TONES, hasLiveRevision } from '../../../utils/courseStatus';
import { formatCount } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import { StatusRow } from '../common/StatusRow';

export function AuthoredCourseRow({ course }: { course: AuthoredCourseSummary }) {
  const { t } = useTranslation('instructor');
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const localTitle = useCourseDraftStore((state) => state.drafts[course.id]?.content.details.title);
  const uploadCount = useUploadStore((state) => listCourseUploads(state, course.id).length);

  function describeCourse(): string {
    const { learnerCount, revisionStatus } = course;
    if (hasLiveRevision(course)) {
      return joinMetadata(
        t('courses.learnerCount', { count: learnerCount, number: formatCount(learnerCount) }),
        revisionStatus && t(`courses.revisionStatuses.${revisionStatus}`),
      );
    }
    if (course.status === 'in_review')
      return t('courses.sentAt', { time: formatTimeAgo(course.submittedAt, now) });
    return t('courses.editedAt', { time: formatTimeAgo(course.updatedAt, now) });
  }

  return (
    <StatusRow
      title={localTitle ?? course.title}
      imageUrl={course.thumbnail?.smallUrl}
      metadata={describeCourse()}
      status={{ label: t(`courses.statuses.${course.status}`), tone: COURSE_STATUS_TONES[course.status] }}
      problem={course.reviewReason}
      onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
    >
      {uploadCount > 0 && (
        <Text variant="metadata" color="info">
          {t('courses.uploadCount', { count: uploadCount })}
        </Text>
      )}
    </StatusRow>
  );
}
