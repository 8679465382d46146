// Loads one of the instructor's courses into the editor.
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import type { RootScreenProps } from '../../app/routes';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuthoredCourse } from '../../hooks/useAuthoredCourses';
import { CourseEditor } from './editor/CourseEditor';

export function CourseEditorScreen({ route }: RootScreenProps<'CourseEditor'>) {
  const { t } = useTranslation('instructor');
  const query = useAuthoredCourse(route.params.courseId);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  if (query.data && !isDeleted) return <CourseEditor course={query.data} onRefresh={query.refetch} />;
  return (
    <Screen header={<ScreenHeader title={t('editor.title')} />}>
      <QueryPlaceholder query={query} skeleton={<ListSkeleton rowCount={4} />} />
    </Screen>
  );
}
