// A request that changes the course's state, behind a confirmation sheet.
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

interface ConfirmedActionProps {
  name: 'withdraw' | 'unlist' | 'discard' | 'delete';
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess?: () => void;
  /** Renders the control that opens the sheet. */
  children: (label: string, onPress: () => void) => ReactNode;
}

export function ConfirmedAction({ name, mutation, onSuccess, children }: ConfirmedActionProps) {
  const { t } = useTranslation('instructor');
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    mutation.reset();
    setIsConfirming(true);
  }

  function finishAction() {
    setIsConfirming(false);
    onSuccess?.();
  }

  return (
    <>
      {children(t(`actions.${name}.label`), openSheet)}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={name !== 'withdraw'}
        title={t(`actions.${name}.title`)}
        message={t(`actions.${name}.message`)}
        confirmLabel={t(`actions.${name}.confirm`)}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: finishAction })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
