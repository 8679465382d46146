// The Profile tab: who is signed in, teaching, settings, support, sign-out and data deletion.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RefreshableScrollView } from '../../components/RefreshableScrollView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useCurrentUser, useCurrentUserSync } from '../../hooks/useCurrentUser';
import { useServices } from '../../hooks/useServices';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { SupportContacts } from './SupportContacts';
import { TeachingCard } from './TeachingCard';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { refetch } = useCurrentUserSync();
  const { appVersion } = useServices();
  return (
    <Screen header={<TabHeader title={t('common:tabs.profile')} />}>
      <OfflineBanner detail={t('common:states.savedCopy')} />
      <RefreshableScrollView onRefresh={refetch} contentClassName="gap-3 px-4 pb-6 pt-2">
        <ProfileCard user={user} onEdit={() => navigation.navigate('EditProfile')} />
        {user.role === 'learner' && (
          <TeachingCard
            applicationStatus={user.applicationStatus}
            onOpen={() => navigation.navigate('InstructorApplication')}
          />
        )}
        <ListGroup>
          <LanguageRow />
          <ListRow
            icon="receipt-outline"
            title={t('purchases')}
            hasChevron
            onPress={() => navigation.navigate('PurchaseHistory')}
          />
        </ListGroup>
        <SupportContacts />
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            color="error"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <Text variant="metadata" className="mt-1 text-center">
          {t('version', { version: appVersion })}
        </Text>
      </RefreshableScrollView>
    </Screen>
  );
}
