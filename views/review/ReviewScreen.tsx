// The Review tab: the three queues with their counts, and the way to overdue questions.
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TopTabBar } from '../../components/TopTabBar';
import { refetchStaleReviewQueries, type ReviewSubject, useReviewCounts } from '../../hooks/useReview';
import { ApplicationQueue } from './ApplicationQueue';
import { CourseQueue } from './CourseQueue';
import { OverdueButton } from './OverdueButton';
import { ShortQueue } from './ShortQueue';

const Tabs = createMaterialTopTabNavigator<{
  ApplicationQueue: undefined;
  CourseQueue: undefined;
  ShortQueue: undefined;
}>();

export function ReviewScreen() {
  const { t } = useTranslation(['review', 'common']);
  const counts = useReviewCounts().data;
  useFocusEffect(refetchStaleReviewQueries);

  function buildOptions(subject: ReviewSubject) {
    const label = t(`${subject}.tab`);
    const count = counts?.[`${subject}Count`];
    return { title: count ? `${label} ${count}` : label };
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.review')}
          trailing={!!counts?.overdueThreadCount && <OverdueButton count={counts.overdueThreadCount} />}
        />
      }
    >
      <Tabs.Navigator tabBar={(props) => <TopTabBar {...props} />} screenOptions={{ lazy: true }}>
        <Tabs.Screen
          name="ApplicationQueue"
          component={ApplicationQueue}
          options={buildOptions('application')}
        />
        <Tabs.Screen name="CourseQueue" component={CourseQueue} options={buildOptions('course')} />
        <Tabs.Screen name="ShortQueue" component={ShortQueue} options={buildOptions('short')} />
      </Tabs.Navigator>
    </Screen>
  );
}
