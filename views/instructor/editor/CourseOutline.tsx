// The modules of the course, and the button that adds one.
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { MAX_MODULE_COUNT } from '../../../constants/limits';
import { addModule, listLessons } from '../../../utils/courseContent';
import { EmptySection } from '../shared/EmptySection';
import { useEditor } from './editorContext';
import { ModuleSection } from './ModuleSection';
import { TitleSheet } from './TitleSheet';

export function CourseOutline() {
  const { t } = useTranslation('instructor');
  const { content, isEditable, editCourse } = useEditor();
  const [isAdding, setIsAdding] = useState(false);
  const isFull = content.modules.length >= MAX_MODULE_COUNT;

  return (
    <>
      {content.modules.length === 0 && <EmptySection illustration="book" message={t('editor.noModules')} />}
      {content.modules.map((module, index) => (
        <ModuleSection key={module.id} module={module} index={index} />
      ))}
      {listLessons(content).length === 1 && <Notice tone="warning" message={t('editor.onlyLessonWarning')} />}
      {isEditable && (
        <Button
          label={isFull ? t('module.limit', { max: MAX_MODULE_COUNT }) : t('module.add')}
          icon="add"
          variant="tonal"
          isDisabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      )}
      <TitleSheet
        isVisible={isAdding}
        subject="module"
        onSave={(title) => editCourse((previous) => addModule(previous, randomUUID(), title))}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
