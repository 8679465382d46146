// Adds a lesson to the end of a module: asks for its title, then for its video.
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonDraft, ModuleDraft } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { MAX_LESSON_COUNT } from '../../../constants/limits';
import { insertLesson, listLessons } from '../../../utils/courseContent';
import { useEditor } from './editorContext';
import { LessonVideoSheet } from './LessonVideoSheet';
import { TitleSheet } from './TitleSheet';

export function AddLessonRow({ module }: { module: ModuleDraft }) {
  const { t } = useTranslation('instructor');
  const { content, editCourse } = useEditor();
  const [isAskingTitle, setIsAskingTitle] = useState(false);
  const [addedLesson, setAddedLesson] = useState<LessonDraft>();

  function addLesson(title: string) {
    const lesson = { id: randomUUID(), title };
    editCourse((previous) =>
      insertLesson(previous, lesson, { moduleId: module.id, index: module.lessons.length }),
    );
    setAddedLesson(lesson);
  }

  return (
    <>
      {listLessons(content).length < MAX_LESSON_COUNT ? (
        <ListRow
          icon="add"
          color="primary"
          title={t('lesson.add')}
          titleWeight="semibold"
          accessibilityLabel={t('lesson.addTo', { title: module.title })}
          onPress={() => setIsAskingTitle(true)}
        />
      ) : (
        <ListRow color="onSurfaceVariant" title={t('lesson.limit', { max: MAX_LESSON_COUNT })} />
      )}
      <TitleSheet
        isVisible={isAskingTitle}
        subject="lesson"
        onSave={addLesson}
        onClose={() => setIsAskingTitle(false)}
      />
      {addedLesson && <LessonVideoSheet lesson={addedLesson} onClose={() => setAddedLesson(undefined)} />}
    </>
  );
}
