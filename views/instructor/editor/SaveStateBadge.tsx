// Whether the latest edit has reached the server. Without a draft it shows the state of the course.
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { useSaveState } from '../../../hooks/useCourseDraft';
import { COURSE_STATUS_TONES } from '../../../utils/courseStatus';
import { useEditor } from './editorContext';

const SAVE_STATE_BADGES = {
  saved: { icon: 'checkmark', tone: 'neutral' },
  saving: { icon: 'cloud-upload-outline', tone: 'neutral' },
  savedOnPhone: { icon: 'phone-portrait-outline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'error' },
} as const;

export function SaveStateBadge() {
  const { t } = useTranslation('instructor');
  const { course } = useEditor();
  const saveState = useSaveState(course.id);
  const status = course.revisionStatus ?? course.status;
  if (saveState === 'saved' && status !== 'draft') {
    return <Badge label={t(`courses.statuses.${status}`)} tone={COURSE_STATUS_TONES[status]} />;
  }
  return (
    <Badge
      label={t(`editor.saveStates.${saveState}`)}
      {...SAVE_STATE_BADGES[saveState]}
      className="max-w-40"
    />
  );
}
