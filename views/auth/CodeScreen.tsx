// Takes the code from the SMS and signs in. It counts down to a resend, and through a lockout.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { ApiError, hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { AuthScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { ResendCodeButton } from '../../components/ResendCodeButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestSignInCode, useSignIn } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { formatClock } from '../../utils/duration';
import { codeSchema } from '../../utils/formSchemas';
import { formatPhone } from '../../utils/phone';
import { StepHeading } from './StepHeading';

const codeFormSchema = z.object({ code: codeSchema });

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { phone, resendAtMs } = route.params;
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const lockoutSec = useCountdown(lockedUntilMs);
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });

  function showFailure(error: unknown) {
    if (error instanceof ApiError && error.code === 'phone_locked') {
      setLockedUntilMs(error.retryAtMs);
    } else {
      const field = hasErrorCode(error, 'wrong_code', 'code_expired') ? 'code' : 'root';
      form.setError(field, { message: getErrorMessage(error) });
    }
  }

  function submit() {
    if (lockoutSec > 0 || signIn.isPending) return;
    void form.handleSubmit(({ code }) => signIn.mutate({ phone, code }, { onError: showFailure }))();
  }

  function resendCode() {
    requestCode.mutate(phone, {
      onSuccess: (nextResendAtMs) => {
        navigation.setParams({ resendAtMs: nextResendAtMs });
        form.reset();
        showToast(t('code.resent'));
      },
      onError: showFailure,
    });
  }

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button
            label={t('code.submit')}
            isBusy={signIn.isPending}
            isDisabled={lockoutSec > 0}
            onPress={submit}
          />
        </>
      }
    >
      <StepHeading
        title={t('code.title')}
        message={t('code.sentTo', { phone: formatPhone(phone) })}
        illustration="phone"
      />
      <CodeField control={form.control} name="code" onComplete={submit} />
      {lockoutSec > 0 ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('code.lockedTitle')}
          message={t('code.lockedMessage', { time: formatClock(lockoutSec) })}
        />
      ) : (
        <View className="-mx-3 -mt-2 flex-row flex-wrap justify-between">
          <ResendCodeButton resendAtMs={resendAtMs} isBusy={requestCode.isPending} onPress={resendCode} />
          <Button variant="text" size="compact" label={t('code.changeNumber')} onPress={navigation.goBack} />
        </View>
      )}
    </FormScreen>
  );
}
