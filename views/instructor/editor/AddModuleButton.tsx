// Adds a module to the end of the course, after asking for its title.
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MAX_MODULE_COUNT } from '../../../constants/limits';
import { addModule } from '../../../utils/courseContent';
import { useEditor } from './editorContext';
import { TitleSheet } from './TitleSheet';

export function AddModuleButton() {
  const { t } = useTranslation('instructor');
  const { content, editCourse } = useEditor();
  const [isAskingTitle, setIsAskingTitle] = useState(false);
  const isFull = content.modules.length >= MAX_MODULE_COUNT;

  return (
    <>
      <Button
        label={isFull ? t('module.limit', { max: MAX_MODULE_COUNT }) : t('module.add')}
        icon="add"
        variant="tonal"
        isDisabled={isFull}
        onPress={() => setIsAskingTitle(true)}
      />
      <TitleSheet
        isVisible={isAskingTitle}
        subject="module"
        onSave={(title) => editCourse((previous) => addModule(previous, randomUUID(), title))}
        onClose={() => setIsAskingTitle(false)}
      />
    </>
  );
}
