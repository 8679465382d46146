// Takes the user's phone number and sends it a sign-in code.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { ApiError } from '../../api/apiError';
import { setFormErrors } from '../../api/errorMessages';
import type { AuthScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PhoneField } from '../../components/PhoneField';
import { Text } from '../../components/Text';
import { useRequestSignInCode } from '../../hooks/useSession';
import { useIsOffline } from '../../stores/connectivityStore';
import { useSessionStore, useUserStore } from '../../stores/sessionStore';
import { phoneSchema } from '../../utils/formSchemas';
import { formatPhoneForInput } from '../../utils/phone';
import { FarmScene } from './FarmScene';
import { LanguageChips } from './LanguageChips';

const signInSchema = z.object({ phone: phoneSchema });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'errors']);
  const isOffline = useIsOffline();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const previousPhone = useUserStore((state) => state.user?.phone ?? '');
  const requestCode = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phone: formatPhoneForInput(previousPhone) },
  });

  const submit = form.handleSubmit(async ({ phone }) => {
    try {
      navigation.navigate('Code', { phone, resendAtMs: await requestCode.mutateAsync(phone) });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'resend_too_soon') {
        // The code that was just sent still works.
        navigation.navigate('Code', { phone, resendAtMs: error.retryAtMs });
      } else {
        setFormErrors(form, error);
      }
    }
  });

  // A form holds its errors as translated text.
  function refreshErrors() {
    form.clearErrors('root');
    if (form.getFieldState('phone').invalid) void form.trigger();
  }

  return (
    <FormScreen
      hasTopInset={false}
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label={t('signIn.submit')} isBusy={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <FarmScene />
      <View className="gap-2">
        <Text variant="title" role="heading">
          {t('signIn.title')}
        </Text>
        <Text color="onSurfaceVariant">{t('signIn.subtitle')}</Text>
      </View>
      {hasExpired && <Notice message={t('signIn.sessionExpired')} />}
      {isOffline && <Notice tone="warning" icon="cloud-offline" message={t('errors:offline')} />}
      <PhoneField
        control={form.control}
        name="phone"
        label={t('signIn.phoneLabel')}
        hint={t('signIn.phoneHint')}
        onSubmitEditing={() => void submit()}
      />
      <LanguageChips onChange={refreshErrors} />
    </FormScreen>
  );
}
