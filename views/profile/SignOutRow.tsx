// Signs out after a confirmation, since it removes unsent work from the phone.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useSignOut } from '../../hooks/useSession';
import { UnsentWorkNotice } from './UnsentWorkNotice';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentWorkNotice />
      </ConfirmSheet>
    </>
  );
}
