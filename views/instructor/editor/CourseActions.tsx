// The actions on the whole course: open its public page, unlist it, and discard its draft.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useDiscardCourse, useUnlistCourse } from '../../../hooks/useAuthoredCourses';
import { useCourseDraftStore } from '../../../stores/courseDraftStore';
import { hasLiveRevision } from '../../../utils/courseStatus';
import { ConfirmedAction } from './ConfirmedAction';
import { useEditor } from './editorContext';

export function CourseActions() {
  const { t } = useTranslation('instructor');
  const navigation = useNavigation();
  const { course, isEditable } = useEditor();
  const isLive = hasLiveRevision(course);
  const unlisting = useUnlistCourse(course.id);
  const discarding = useDiscardCourse(course.id, isLive);
  const hasLocalEdits = useCourseDraftStore((state) => course.id in state.drafts);
  const canDiscard = isEditable && (!!course.revisionStatus || hasLocalEdits);
  if (!isLive && !canDiscard) return null;

  return (
    <ListGroup className="mt-3">
      {isLive && (
        <ListRow
          icon="eye-outline"
          title={t('actions.view')}
          hasChevron
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        />
      )}
      {course.status === 'published' && (
        <ConfirmedAction name="unlist" mutation={unlisting}>
          {(label, onPress) => (
            <ListRow
              icon="eye-off-outline"
              color="error"
              title={label}
              accessibilityLabel={label}
              onPress={onPress}
            />
          )}
        </ConfirmedAction>
      )}
      {canDiscard && (
        <ConfirmedAction
          name={isLive ? 'discard' : 'delete'}
          mutation={discarding}
          onSuccess={isLive ? undefined : navigation.goBack}
        >
          {(label, onPress) => (
            <ListRow
              icon="trash-outline"
              color="error"
              title={label}
              accessibilityLabel={label}
              onPress={onPress}
            />
          )}
        </ConfirmedAction>
      )}
    </ListGroup>
  );
}
