// The instructor's courses, ordered by state.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import type { useAuthoredCourses } from '../../../hooks/useAuthoredCourses';
import { sortCoursesByStatus } from '../../../utils/courseStatus';
import { EmptySection } from '../common/EmptySection';
import { PagedSection } from '../common/PagedSection';
import { AuthoredCourseRow } from './AuthoredCourseRow';

interface CoursesSectionProps {
  query: ReturnType<typeof useAuthoredCourses>;
  /** False for an applicant, who may create only a first course. */
  canAddCourse: boolean;
  emptyMessage: string;
}

export function CoursesSection({ query, canAddCourse, emptyMessage }: CoursesSectionProps) {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('CourseDetailsForm');

  return (
    <View className="gap-3">
      <SectionHeader
        title={t('common:tabs.courses')}
        action={canAddCourse ? { label: t('courses.new'), onPress: openForm } : undefined}
      />
      <PagedSection
        query={query}
        emptyState={
          <EmptySection
            illustration="seedling"
            message={emptyMessage}
            action={{ label: t('courses.createFirst'), onPress: openForm }}
          />
        }
      >
        {(courses) =>
          sortCoursesByStatus(courses).map((course) => <AuthoredCourseRow key={course.id} course={course} />)
        }
      </PagedSection>
    </View>
  );
}
