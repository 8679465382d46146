// Asks a new user for their name, district and enterprises.
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { useSignOut } from '../../hooks/useSession';
import { ProfileFields } from '../profile/ProfileFields';
import { useProfileForm } from '../profile/useProfileForm';
import { StepHeading } from './StepHeading';

export function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const { control, isSaving, save } = useProfileForm();
  const signOut = useSignOut();
  return (
    <FormScreen
      footer={
        <>
          <FormErrorNotice control={control} />
          <Button label={t('setup.submit')} isBusy={isSaving} onPress={save} />
        </>
      }
    >
      <StepHeading
        title={t('setup.title')}
        message={t('setup.subtitle')}
        illustration="seedling"
        className="pt-4"
      />
      <ProfileFields control={control} />
      <Button
        variant="text"
        size="compact"
        label={t('setup.useAnotherNumber')}
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </FormScreen>
  );
}
