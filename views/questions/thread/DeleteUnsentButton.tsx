// Deletes words that were never sent, after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';

export function DeleteUnsentButton({ warning, onDelete }: { warning: string; onDelete: () => void }) {
  const { t } = useTranslation(['questions', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('common:actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('message.deleteTitle')}
        message={warning}
        confirmLabel={t('common:actions.delete')}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
