// Lets a reviewer unlist a course, block a lesson or remove a short, with a reason. Other users see nothing.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { type TakedownTarget, useTakeDown } from '../../hooks/useReview';
import { setReasonDraft } from '../../stores/reasonDraftStore';
import { showToast } from '../../stores/toastStore';
import { ReasonSheet } from './ReasonSheet';

interface TakedownButtonProps {
  target: TakedownTarget;
  variant?: 'plain' | 'surface' | 'overlay';
}

function TakedownControl({ target, variant }: TakedownButtonProps) {
  const { t } = useTranslation('review');
  const [isOpen, setIsOpen] = useState(false);
  const takeDown = useTakeDown(target);
  const { subject } = target;

  function openSheet() {
    if (takeDown.isError) takeDown.reset();
    setIsOpen(true);
  }

  function finishTakedown() {
    setIsOpen(false);
    setReasonDraft(target.id, undefined);
    showToast(t(`takedown.${subject}.done`));
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        variant={variant}
        accessibilityLabel={t(`takedown.${subject}.title`)}
        onPress={openSheet}
      />
      <ReasonSheet
        draftKey={target.id}
        isVisible={isOpen}
        title={t(`takedown.${subject}.title`)}
        message={t(`takedown.${subject}.message`)}
        confirmLabel={t(`takedown.${subject}.confirm`)}
        isBusy={takeDown.isPending}
        error={takeDown.error}
        onConfirm={(reason) =>
          takeDown.mutate(reason, { onSuccess: finishTakedown, onError: () => setIsOpen(true) })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function TakedownButton(props: TakedownButtonProps) {
  // The key keeps a typed reason from moving to another target.
  return useCurrentUser().role === 'reviewer' ? <TakedownControl key={props.target.id} {...props} /> : null;
}
