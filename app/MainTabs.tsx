// The bottom tabs. Applicants and instructors also have Teach, and reviewers have Review.
import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useColors } from '../hooks/useColors';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useReviewBadgeCount } from '../hooks/useReview';
import { useTabBadges } from '../hooks/useTabBadges';
import { TeachScreen } from '../views/instructor/TeachScreen';
import { ProfileScreen } from '../views/profile/ProfileScreen';
import { QuestionsScreen } from '../views/questions/QuestionsScreen';
import { ReviewScreen } from '../views/review/ReviewScreen';
import { HomeTabs } from './HomeTabs';
import type { MainTabParamList } from './routes';

const TAB_BAR_HEIGHT = 60;
// A longer badge would cover its icon.
const MAX_BADGE_COUNT = 9;

const TAB_ICONS = {
  home: { active: 'home', inactive: 'home-outline' },
  questions: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
  teach: { active: 'school', inactive: 'school-outline' },
  review: { active: 'shield-checkmark', inactive: 'shield-checkmark-outline' },
  profile: { active: 'person-circle', inactive: 'person-circle-outline' },
} satisfies Record<string, { active: IconName; inactive: IconName }>;

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { role, applicationStatus } = useCurrentUser();
  const badges = useTabBadges();
  const reviewCount = useReviewBadgeCount();
  const canTeach = role === 'instructor' || (role === 'learner' && applicationStatus !== undefined);

  function buildOptions(tab: keyof typeof TAB_ICONS, badgeCount = 0): BottomTabNavigationOptions {
    const title = t(`tabs.${tab}`);
    const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
    return {
      title,
      tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badgeCount}` : title,
      tabBarBadge: badgeCount > 0 ? badge : undefined,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={TAB_ICONS[tab][focused ? 'active' : 'inactive']}
          size={24}
          color={focused ? 'primary' : 'onSurfaceVariant'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarBadgeStyle: { end: -8, fontSize: 11 },
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, marginHorizontal: -4 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tabs.Screen name="Home" component={HomeTabs} options={buildOptions('home')} />
      <Tabs.Screen
        name="Questions"
        component={QuestionsScreen}
        options={buildOptions('questions', badges.questions)}
      />
      {canTeach && (
        <Tabs.Screen name="Teach" component={TeachScreen} options={buildOptions('teach', badges.teach)} />
      )}
      {role === 'reviewer' && (
        <Tabs.Screen name="Review" component={ReviewScreen} options={buildOptions('review', reviewCount)} />
      )}
      <Tabs.Screen name="Profile" component={ProfileScreen} options={buildOptions('profile')} />
    </Tabs.Navigator>
  );
}
