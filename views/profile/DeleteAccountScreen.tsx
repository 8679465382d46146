// Lists what deleting the account removes and keeps, and deletes it after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeleteAccount } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { formatPhone } from '../../utils/phone';

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { phone, role, applicationStatus } = useCurrentUser();
  const deletion = useDeleteAccount(() => showToast(t('done')));
  const [isConfirming, setIsConfirming] = useState(false);
  const isInstructor = role === 'instructor';

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button variant="danger" label={t('title')} onPress={() => setIsConfirming(true)} />}
    >
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
        <Notice tone="warning" title={t('warning')} message={t('signUpAgain')} />
        <SectionHeader title={t('removedTitle')} />
        <ListGroup>
          <ListRow icon="person-outline" title={t('profile')} />
          <ListRow icon="play-circle-outline" title={t('courses')} />
          <ListRow icon="chatbubbles-outline" title={t('questions')} />
          {applicationStatus && <ListRow icon="school-outline" title={t('teaching')} />}
        </ListGroup>
        <SectionHeader title={t('keptTitle')} />
        <ListGroup>
          <ListRow icon="receipt-outline" title={t('payments')} />
          {isInstructor && <ListRow icon="people-outline" title={t('buyers')} />}
          {isInstructor && <ListRow icon="wallet-outline" title={t('balance')} />}
        </ListGroup>
      </ScrollView>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('confirmTitle')}
        message={t('confirmMessage', { phone: formatPhone(phone) })}
        confirmLabel={t('confirm')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
