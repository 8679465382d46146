// Where the course stands with the review team, and what that means for editing it.
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useEditor } from './editorContext';

export function ReviewNotice() {
  const { t } = useTranslation('instructor');
  const { status, revisionStatus, reviewReason } = useEditor().course;
  const isApplicant = useCurrentUser().role !== 'instructor';

  if (revisionStatus === 'in_review') {
    return (
      <Notice
        icon="time"
        message={t(isApplicant ? 'editor.notices.inReviewWithApplication' : 'editor.notices.inReview')}
      />
    );
  }
  return (
    <>
      {!!reviewReason && (
        <Notice tone="error" title={t('editor.notices.reviewReason')} message={reviewReason} />
      )}
      {status === 'published' && (
        <Notice
          tone="success"
          message={t(revisionStatus ? 'editor.notices.revision' : 'editor.notices.published')}
        />
      )}
      {status === 'unlisted' && (
        <Notice tone="neutral" icon="eye-off" message={t('editor.notices.unlisted')} />
      )}
    </>
  );
}
