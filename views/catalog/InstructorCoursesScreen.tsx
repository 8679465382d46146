// The published courses of one instructor.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFilteredCourses } from '../../hooks/useCourses';
import { CourseList } from './CourseList';

export function InstructorCoursesScreen({ navigation, route }: RootScreenProps<'InstructorCourses'>) {
  const { t } = useTranslation(['catalog', 'common']);
  const { instructorId, instructorName } = route.params;
  const query = useFilteredCourses({ instructorId });

  return (
    <Screen header={<ScreenHeader title={instructorName} subtitle={t('common:tabs.courses')} />}>
      {query.data && <OfflineBanner />}
      <CourseList
        query={query}
        emptyState={
          <EmptyState
            illustration="farmer"
            title={t('instructor.emptyTitle')}
            message={t('instructor.emptyMessage', { name: instructorName })}
            action={{ label: t('common:actions.back'), variant: 'tonal', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
