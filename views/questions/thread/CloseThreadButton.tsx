// Lets a learner close their thread, after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useCloseThread } from '../../../hooks/useThreads';

export function CloseThreadButton({ threadId }: { threadId: string }) {
  const { t } = useTranslation('questions');
  const closeThread = useCloseThread(threadId);
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelClosing() {
    setIsConfirming(false);
    closeThread.reset();
  }

  return (
    <>
      <Button
        label={t('thread.close')}
        icon="checkmark-done"
        variant="text"
        size="compact"
        className="self-center"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('thread.closeTitle')}
        message={t('thread.closeMessage')}
        confirmLabel={t('thread.close')}
        isBusy={closeThread.isPending}
        error={closeThread.error}
        onConfirm={closeThread.mutate}
        onClose={cancelClosing}
      />
    </>
  );
}
