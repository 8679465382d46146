// One submitted course. Opened from the queue, it counts what is left and moves on after each decision.
import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../api/pagination';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { RefreshableScrollView } from '../../components/RefreshableScrollView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useCourseQueue, useCourseSubmission, useReviewCounts } from '../../hooks/useReview';
import { findNextItemId } from '../../utils/reviewQueue';
import { DecisionButtons } from './DecisionButtons';
import { SubmissionContent } from './SubmissionContent';

export function CourseReviewScreen({ route, navigation }: RootScreenProps<'CourseReview'>) {
  const { courseId, isFromQueue } = route.params;
  const { t } = useTranslation('review');
  const query = useCourseSubmission(courseId);
  const queueQuery = useCourseQueue(courseId);
  const queuedCourses = flattenPages(queueQuery.data);
  const isNextCourseLoading = queueQuery.isFetchingNextPage && queuedCourses.at(-1)?.id === courseId;
  const remainingCount = useReviewCounts().data?.courseCount;
  const nextCourseId = isFromQueue ? findNextItemId(queuedCourses, courseId) : undefined;
  const submission = query.data;

  function openNextCourse() {
    if (nextCourseId) navigation.setParams({ courseId: nextCourseId });
    else if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <ScreenHeader
      title={t(submission?.live ? 'updateTitle' : 'courseTitle')}
      subtitle={isFromQueue && remainingCount ? t('remainingCount', { count: remainingCount }) : undefined}
      trailing={
        !!nextCourseId && (
          <Button
            label={t('skip')}
            variant="text"
            size="compact"
            trailingIcon="chevron-forward"
            isBusy={isNextCourseLoading}
            onPress={openNextCourse}
            className="-mr-3"
          />
        )
      }
    />
  );
  const footer = submission && (
    <>
      {!submission.isAuthorApproved && (
        <Text variant="metadata" className="text-center">
          {t('applicationFirst', { name: submission.author.name })}
        </Text>
      )}
      <DecisionButtons
        key={submission.submissionId}
        subject="course"
        id={submission.id}
        submissionId={submission.submissionId}
        name={submission.submitted.details.title}
        canApprove={submission.isAuthorApproved}
        onDecided={openNextCourse}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(data) => (
          <RefreshableScrollView key={data.submissionId} onRefresh={query.refetch}>
            <SubmissionContent submission={data} />
          </RefreshableScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
