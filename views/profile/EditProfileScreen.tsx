// Edits the user's name, district and enterprises.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../stores/toastStore';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { control, isSaving, isSaved, hasUnsavedChanges, save } = useProfileForm();
  const savedMessage = t('edit.saved');

  // In an effect, so that DiscardChangesGuard has rendered without changes first.
  useEffect(() => {
    if (!isSaved) return;
    showToast(savedMessage);
    navigation.goBack();
  }, [isSaved, navigation, savedMessage]);

  return (
    <FormScreen
      header={<ScreenHeader title={t('edit.title')} />}
      footer={
        <>
          <FormErrorNotice control={control} />
          <Button label={t('common:actions.save')} isBusy={isSaving} onPress={save} />
        </>
      }
    >
      <ProfileFields control={control} />
      <DiscardChangesGuard hasChanges={hasUnsavedChanges} />
    </FormScreen>
  );
}
