// The Home tab: the app's name and the search button, over the Courses, Shorts and My Library tabs.
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Emoji } from '../components/Emoji';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { TopTabBar } from '../components/TopTabBar';
import { CoursesScreen } from '../views/catalog/CoursesScreen';
import { LibraryScreen } from '../views/library/LibraryScreen';
import { ShortsScreen } from '../views/shorts/ShortsScreen';
import type { HomeTabParamList } from './routes';

const Tabs = createMaterialTopTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchButton = (
    <IconButton
      icon="search"
      variant="surface"
      accessibilityLabel={t('actions.search')}
      onPress={() => navigation.navigate('Search')}
      className="-mr-1"
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('appName')}
          leading={<Emoji name="seedling" size={28} />}
          trailing={searchButton}
        />
      }
    >
      {/* Lazy tabs fetch nothing until they are opened. */}
      <Tabs.Navigator tabBar={(props) => <TopTabBar {...props} />} screenOptions={{ lazy: true }}>
        <Tabs.Screen name="Courses" component={CoursesScreen} options={{ title: t('tabs.courses') }} />
        <Tabs.Screen name="Shorts" component={ShortsScreen} options={{ title: t('tabs.shorts') }} />
        <Tabs.Screen name="Library" component={LibraryScreen} options={{ title: t('tabs.library') }} />
      </Tabs.Navigator>
    </Screen>
  );
}
