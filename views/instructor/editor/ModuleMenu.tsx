// The button beside a module's heading, and its sheets: rename, move and delete.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModuleDraft } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { moveModule, removeModule, renameModule } from '../../../utils/courseContent';
import { ActionSheet } from '../common/ActionSheet';
import { useEditor } from './editorContext';
import { TitleSheet } from './TitleSheet';

export function ModuleMenu({ module, index }: { module: ModuleDraft; index: number }) {
  const { t } = useTranslation('instructor');
  const { content, editCourse } = useEditor();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'delete'>();
  const closeSheet = () => setSheet(undefined);
  const moveToIndex = (nextIndex: number) =>
    editCourse((previous) => moveModule(previous, module.id, nextIndex));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('module.options', { title: module.title })}
        onPress={() => setSheet('menu')}
        className="-my-3 -mr-3"
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={module.title}
          actions={[
            { label: t('module.rename'), icon: 'create-outline', onPress: () => setSheet('rename') },
            index > 0 && {
              label: t('editor.moveUp'),
              icon: 'arrow-up',
              onPress: () => moveToIndex(index - 1),
            },
            index < content.modules.length - 1 && {
              label: t('editor.moveDown'),
              icon: 'arrow-down',
              onPress: () => moveToIndex(index + 1),
            },
            {
              label: t('module.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <TitleSheet
          isVisible
          subject="module"
          currentTitle={module.title}
          onSave={(title) => editCourse((previous) => renameModule(previous, module.id, title))}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={sheet === 'delete'}
        isDestructive
        title={t('module.deleteTitle')}
        message={t('module.deleteMessage', { title: module.title })}
        confirmLabel={t('module.delete')}
        onConfirm={() => editCourse((previous) => removeModule(previous, module.id))}
        onClose={closeSheet}
      />
    </>
  );
}
