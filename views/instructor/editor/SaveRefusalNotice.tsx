// Why the server refused the latest edits, which stay on the phone.
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { updateDraft, useCourseDraftStore } from '../../../stores/courseDraftStore';
import { useEditor } from './editorContext';

export function SaveRefusalNotice() {
  const { t } = useTranslation(['instructor', 'common', 'errors']);
  const { course } = useEditor();
  const refusal = useCourseDraftStore((state) => state.drafts[course.id]?.refusal);
  if (!refusal) return null;
  return (
    <Notice
      tone="error"
      title={t('editor.refusedTitle')}
      message={t(`errors:codes.${refusal}`)}
      action={{
        label: t('common:actions.retry'),
        onPress: () => updateDraft(course.id, { refusal: undefined }),
      }}
    />
  );
}
