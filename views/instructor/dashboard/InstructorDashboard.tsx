// An approved instructor's earnings, questions, courses and shorts.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RefreshableScrollView } from '../../../components/RefreshableScrollView';
import { Screen } from '../../../components/Screen';
import { SectionPlaceholder } from '../../../components/SectionPlaceholder';
import { TabHeader } from '../../../components/TabHeader';
import { refreshAllThreads } from '../../../hooks/useThreads';
import { useAuthoredCourses } from '../../../hooks/useAuthoredCourses';
import { invalidateAuthoredShorts } from '../../../hooks/useAuthoredShorts';
import { useEarnings } from '../../../hooks/useEarnings';
import { InboxSection } from '../../questions/InboxSection';
import { EarningsCard } from '../earnings/EarningsCard';
import { CoursesSection } from './CoursesSection';
import { ShortsSection } from './ShortsSection';

export function InstructorDashboard() {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const earnings = useEarnings();
  const courses = useAuthoredCourses();
  const refreshAll = () =>
    Promise.all([earnings.refetch(), courses.refetch(), refreshAllThreads(), invalidateAuthoredShorts()]);

  const newShortButton = (
    <Button
      label={t('shorts.new')}
      icon="videocam"
      variant="selected"
      size="compact"
      onPress={() => navigation.navigate('NewShort')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common:tabs.teach')} trailing={newShortButton} />}>
      <OfflineBanner />
      <RefreshableScrollView onRefresh={refreshAll}>
        {earnings.data ? (
          <EarningsCard earnings={earnings.data} onPress={() => navigation.navigate('Earnings')} />
        ) : (
          <SectionPlaceholder query={earnings} />
        )}
        <InboxSection />
        <CoursesSection query={courses} canAddCourse emptyMessage={t('courses.empty')} />
        <ShortsSection />
      </RefreshableScrollView>
    </Screen>
  );
}
