// The course editor: details, the outline of modules and lessons, and submission. Every edit saves itself.
import { useTranslation } from 'react-i18next';

import type { AuthoredCourse } from '../../../api/generated';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCourseDraft } from '../../../hooks/useCourseDraft';
import type { Refetch } from '../../../hooks/usePullToRefresh';
import { CourseOutline } from './CourseOutline';
import { EditorContext } from './editorContext';
import { SaveStateBadge } from './SaveStateBadge';
import { SubmitFooter } from './SubmitFooter';
import { WithdrawFooter } from './WithdrawFooter';

export function CourseEditor({ course, onRefresh }: { course: AuthoredCourse; onRefresh: Refetch }) {
  const { t } = useTranslation('instructor');
  const { content, editCourse } = useCourseDraft(course);
  const isEditable = course.revisionStatus !== 'in_review';
  const hasNothingToSubmit = course.status === 'published' && !course.revisionStatus;

  return (
    <EditorContext value={{ course, content, isEditable, editCourse }}>
      <Screen
        header={<ScreenHeader title={t('editor.title')} trailing={<SaveStateBadge />} />}
        footer={!hasNothingToSubmit && (isEditable ? <SubmitFooter /> : <WithdrawFooter />)}
      >
        <OfflineBanner detail={t('editor.offlineDetail')} />
        <CourseOutline onRefresh={onRefresh} />
      </Screen>
    </EditorContext>
  );
}
