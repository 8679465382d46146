// The header of a thread: the other person, the course and the status.
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../api/generated';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { QueuedQuestion } from '../../../stores/messageStore';
import { ThreadStatusBadge } from '../ThreadStatusBadge';

export function ThreadHeader({
  thread,
  queuedQuestion,
}: {
  thread?: Thread;
  queuedQuestion?: QueuedQuestion;
}) {
  const { t } = useTranslation(['questions', 'common']);
  const userId = useCurrentUser().id;
  if (thread) {
    const { name } = thread.learner.id === userId ? thread.instructor : thread.learner;
    return (
      <ScreenHeader
        title={name || t('common:deletedUser')}
        subtitle={thread.courseTitle}
        trailing={<ThreadStatusBadge status={thread.status} />}
      />
    );
  }
  if (!queuedQuestion) return <ScreenHeader title={t('thread.title')} />;
  return (
    <ScreenHeader
      title={t('new.label')}
      subtitle={queuedQuestion.question.courseTitle}
      trailing={<ThreadStatusBadge status={queuedQuestion.refusal ? 'refused' : 'unsent'} />}
    />
  );
}
