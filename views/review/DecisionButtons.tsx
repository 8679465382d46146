// Reject and Approve for one submission. Neither can be undone, so each is confirmed in a sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Decision } from '../../api/generated';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { isStaleSubmission, type ReviewSubject, useDecide } from '../../hooks/useReview';
import { setReasonDraft } from '../../stores/reasonDraftStore';
import { showToast } from '../../stores/toastStore';
import { truncateText } from '../../utils/truncateText';
import { ReasonSheet } from './ReasonSheet';

// A sheet's title does not scroll, so a longer one would push the reason under the keyboard.
const MAX_NAME_LENGTH_IN_TITLE = 40;

const SUGGESTIONS = {
  application: ['photos', 'experience'],
  course: ['quality', 'unsafe'],
  short: ['quality', 'offTopic'],
} as const;

interface DecisionButtonsProps {
  subject: ReviewSubject;
  id: string;
  submissionId: string;
  /** The name of the applicant, or the title of the course or short. */
  name: string;
  canApprove?: boolean;
  onDecided: () => void;
}

export function DecisionButtons(props: DecisionButtonsProps) {
  const { subject, id, submissionId, name, canApprove = true, onDecided } = props;
  const { t } = useTranslation('review');
  const [openSheet, setOpenSheet] = useState<Decision>();
  const decide = useDecide(subject, id);
  const shortName = truncateText(name, MAX_NAME_LENGTH_IN_TITLE);

  function showSheet(decision: Decision) {
    if (decide.isError) decide.reset();
    setOpenSheet(decision);
  }

  // A decision unmounts this component, which would cancel the callbacks of `mutate`.
  async function sendDecision(decision: Decision, reason?: string) {
    try {
      await decide.mutateAsync({ submissionId, decision, reason });
    } catch (error) {
      // Any other failure shows in the sheet, which the reviewer may have closed meanwhile.
      if (!isStaleSubmission(error)) return setOpenSheet(decision);
      setOpenSheet(undefined);
      showToast(getErrorMessage(error), 'error');
      return;
    }
    setOpenSheet(undefined);
    setReasonDraft(submissionId, undefined);
    showToast(t(decision === 'approve' ? 'approved' : 'rejected', { name: shortName }));
    onDecided();
  }

  const sheetProps = {
    isBusy: decide.isPending,
    error: decide.error,
    onClose: () => setOpenSheet(undefined),
  };
  return (
    <View className="flex-row gap-2">
      <Button label={t('reject')} variant="danger" onPress={() => showSheet('reject')} className="flex-1" />
      <Button
        label={t('approve')}
        isDisabled={!canApprove}
        onPress={() => showSheet('approve')}
        className="flex-1"
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={openSheet === 'approve'}
        title={t('approveTitle', { name: shortName })}
        message={t(`${subject}.approveMessage`)}
        confirmLabel={t(`${subject}.approve`)}
        onConfirm={() => void sendDecision('approve')}
      />
      <ReasonSheet
        {...sheetProps}
        draftKey={submissionId}
        isVisible={openSheet === 'reject'}
        title={t('rejectTitle', { name: shortName })}
        message={t(`${subject}.rejectMessage`)}
        confirmLabel={t(`${subject}.reject`)}
        suggestions={SUGGESTIONS[subject]}
        onConfirm={(reason) => void sendDecision('reject', reason)}
      />
    </View>
  );
}
