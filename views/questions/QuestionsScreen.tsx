// The Questions tab: every question that the user asked.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AskedThreadList } from './list/AskedThreadList';

export function QuestionsScreen() {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Home', params: { screen: 'Library' } });
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <AskedThreadList
        emptyState={
          <EmptyState
            illustration="chat"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.emptyAction'), onPress: openLibrary }}
          />
        }
      />
    </Screen>
  );
}
