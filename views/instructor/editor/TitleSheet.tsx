// A sheet that takes the title of a new module or lesson, or renames one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { titleSchema } from '../../../utils/instructorSchemas';

interface TitleSheetProps {
  /** A sheet that stays mounted while hidden keeps its text after an accidental dismissal. */
  isVisible: boolean;
  subject: 'module' | 'lesson';
  /** Absent for a new item. */
  currentTitle?: string;
  onSave: (title: string) => void;
  onClose: () => void;
}

export function TitleSheet({ isVisible, subject, currentTitle, onSave, onClose }: TitleSheetProps) {
  const { t } = useTranslation(['instructor', 'common']);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title: currentTitle ?? '' },
  });
  const saveTitle = handleSubmit(({ title }) => {
    reset();
    onClose();
    onSave(title);
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`${subject}.${currentTitle ? 'rename' : 'new'}`)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t(`${subject}.titleLabel`)}
        placeholder={t(`${subject}.titlePlaceholder`)}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveTitle()}
      />
      <Button label={t('common:actions.save')} onPress={() => void saveTitle()} />
    </BottomSheet>
  );
}
