// Asks a new user for their name, district and enterprises.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useSignOut } from '../../hooks/useSession';
import { ProfileFields } from '../profile/ProfileFields';
import { useProfileForm } from '../profile/useProfileForm';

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
      <View className="flex-row items-center gap-4 pt-4">
        <View className="flex-1 gap-1">
          <Text variant="title" role="heading">
            {t('setup.title')}
          </Text>
          <Text color="onSurfaceVariant">{t('setup.subtitle')}</Text>
        </View>
        <Illustration name="seedling" size={72} />
      </View>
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
