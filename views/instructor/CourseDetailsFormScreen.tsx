// The details of a course: for a new one, or for the one that `courseId` names.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuthoredCourse } from '../../hooks/useAuthoredCourses';
import { EditDetailsForm } from './details/EditDetailsForm';
import { NewCourseForm } from './details/NewCourseForm';

function ExistingCourseDetails({ courseId }: { courseId: string }) {
  const { t } = useTranslation('instructor');
  const query = useAuthoredCourse(courseId);
  if (query.data) return <EditDetailsForm course={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('details.title')} />}>
      <QueryPlaceholder query={query} skeleton={<ListSkeleton leading="none" />} />
    </Screen>
  );
}

export function CourseDetailsFormScreen({ route }: RootScreenProps<'CourseDetailsForm'>) {
  const courseId = route.params?.courseId;
  return courseId ? <ExistingCourseDetails courseId={courseId} /> : <NewCourseForm />;
}
