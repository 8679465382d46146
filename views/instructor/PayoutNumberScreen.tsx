// Changes the payout number in two steps: the new number, then a code sent to the account's phone.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useSendPayoutNumberCode } from '../../hooks/useApplication';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { type PayoutAccount, payoutAccountSchema } from '../../utils/instructorSchemas';
import { formatPhone } from '../../utils/phone';
import { PayoutCodeForm } from './earnings/PayoutCodeForm';
import { PayoutAccountFields } from './common/PayoutAccountFields';

export function PayoutNumberScreen() {
  const { t } = useTranslation('instructor');
  const { phone } = useCurrentUser();
  const sending = useSendPayoutNumberCode();
  const [pendingChange, setPendingChange] = useState<{ account: PayoutAccount; resendAtMs: number }>();
  const form = useForm({ resolver: zodResolver(payoutAccountSchema), defaultValues: { momoNumber: '' } });

  function sendCode(account: PayoutAccount) {
    sending.mutate(undefined, { onSuccess: (resendAtMs) => setPendingChange({ account, resendAtMs }) });
  }

  if (pendingChange) {
    return (
      <PayoutCodeForm
        {...pendingChange}
        sending={sending}
        onResend={() => sendCode(pendingChange.account)}
        onEditNumber={() => setPendingChange(undefined)}
      />
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title={t('payoutNumber.change')} />}
      footer={
        <Button
          label={t('payoutNumber.sendCode')}
          isBusy={sending.isPending}
          onPress={() => void form.handleSubmit(sendCode)()}
        />
      }
    >
      <Text color="onSurfaceVariant">{t('payoutNumber.explanation', { phone: formatPhone(phone) })}</Text>
      <FormProvider {...form}>
        <PayoutAccountFields />
      </FormProvider>
      <ErrorNotice error={sending.error} />
    </FormScreen>
  );
}
