// Submit for review, under a line that says what the course still lacks.
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import { useSubmitCourse } from '../../../hooks/useAuthoredCourses';
import { useSaveState } from '../../../hooks/useCourseDraft';
import { listSubmitBlockers } from '../../../utils/submitBlockers';
import { useEditor } from './editorContext';

// The footer is pinned, so further blockers appear once these are resolved.
const MAX_MESSAGE_COUNT = 2;

export function SubmitFooter() {
  const { t } = useTranslation('instructor');
  const { course, content } = useEditor();
  const submission = useSubmitCourse(course.id);
  const isSaved = useSaveState(course.id) === 'saved';
  const blockers = listSubmitBlockers(course, content);
  const messages = blockers.map((blocker) => t(`submit.blockers.${blocker.reason}`, blocker));
  if (messages.length === 0) messages.push(t(isSaved ? 'submit.ready' : 'submit.unsaved'));

  return (
    <>
      <ErrorNotice error={submission.error} />
      <Text variant="metadata" aria-live="polite" numberOfLines={4} className="text-center">
        {messages.slice(0, MAX_MESSAGE_COUNT).join('\n')}
      </Text>
      <Button
        label={t('submit.action')}
        isDisabled={blockers.length > 0 || !isSaved}
        isBusy={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}
