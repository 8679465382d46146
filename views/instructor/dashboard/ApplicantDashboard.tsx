// The status of an application that is not approved yet, and the one course that goes with it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { flattenPages } from '../../../api/pagination';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RefreshableScrollView } from '../../../components/RefreshableScrollView';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { Text } from '../../../components/Text';
import { useApplication } from '../../../hooks/useApplication';
import { useAuthoredCourses } from '../../../hooks/useAuthoredCourses';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { CoursesSection } from './CoursesSection';

export function ApplicantDashboard() {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const application = useApplication();
  const courses = useAuthoredCourses();
  const isRejected = useCurrentUser().applicationStatus === 'rejected';
  const status = isRejected ? 'rejected' : 'pending';
  const tone = isRejected ? 'error' : 'info';
  const hasCourse = flattenPages(courses.data).length > 0;

  return (
    <Screen header={<TabHeader title={t('common:tabs.teach')} />}>
      <OfflineBanner />
      <RefreshableScrollView onRefresh={() => Promise.all([application.refetch(), courses.refetch()])}>
        <Card className="gap-3 p-3.5">
          <View className="flex-row items-center gap-3">
            <Illustration name={isRejected ? 'rain' : 'hourglass'} tone={tone} size={56} />
            <View className="flex-1 items-start gap-1">
              <Badge label={t(`application.${status}.badge`)} tone={tone} />
              <Text variant="section">{t(`application.${status}.title`)}</Text>
            </View>
          </View>
          <Text color={isRejected ? 'onSurface' : 'onSurfaceVariant'}>
            {isRejected ? application.data?.reason : t('application.pending.message')}
          </Text>
          <Button
            label={t(isRejected ? 'application.edit' : 'application.view')}
            variant={isRejected ? 'solid' : 'neutral'}
            size="compact"
            onPress={() => navigation.navigate('InstructorApplication')}
          />
        </Card>
        {(hasCourse || !isRejected) && (
          <CoursesSection
            query={courses}
            canAddCourse={false}
            emptyMessage={t('courses.emptyForApplicant')}
          />
        )}
      </RefreshableScrollView>
    </Screen>
  );
}
