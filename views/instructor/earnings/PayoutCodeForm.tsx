// Takes the SMS code that confirms a new payout number.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/CodeField';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormScreen } from '../../../components/FormScreen';
import { ResendCodeButton } from '../../../components/ResendCodeButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useChangePayoutNumber } from '../../../hooks/useApplication';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { showToast } from '../../../stores/toastStore';
import { type PayoutAccount, payoutCodeSchema } from '../../../utils/instructorSchemas';
import { formatPhone } from '../../../utils/phone';
import { PayoutAccountCard } from '../common/PayoutAccountCard';

interface PayoutCodeFormProps {
  account: PayoutAccount;
  resendAtMs: number;
  /** The request for a code. */
  sending: { isPending: boolean; error: unknown };
  onResend: () => void;
  onEditNumber: () => void;
}

export function PayoutCodeForm({
  account,
  resendAtMs,
  sending,
  onResend,
  onEditNumber,
}: PayoutCodeFormProps) {
  const { t } = useTranslation('instructor');
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const change = useChangePayoutNumber();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(payoutCodeSchema),
    defaultValues: { code: '' },
  });

  function finishChange() {
    showToast(t('payoutNumber.changed'));
    navigation.goBack();
  }

  function resendCode() {
    // The refusal of the previous code would hide a failure to send the next.
    if (change.isError) change.reset();
    onResend();
  }

  const confirmChange = handleSubmit(({ code }) =>
    change.mutate({ ...account, code }, { onSuccess: finishChange }),
  );
  return (
    <FormScreen
      header={<ScreenHeader title={t('payoutNumber.change')} />}
      footer={
        <Button
          label={t('payoutNumber.confirm')}
          isBusy={change.isPending}
          onPress={() => void confirmChange()}
        />
      }
    >
      <View>
        <PayoutAccountCard account={account} />
        <Button
          label={t('application.changeNumber')}
          variant="text"
          size="compact"
          className="-mb-3"
          onPress={onEditNumber}
        />
      </View>
      <Text color="onSurfaceVariant">{t('payoutNumber.codeSent', { phone: formatPhone(phone) })}</Text>
      <CodeField control={control} name="code" />
      <ErrorNotice error={change.error ?? sending.error} />
      <ResendCodeButton resendAtMs={resendAtMs} isBusy={sending.isPending} onPress={resendCode} />
    </FormScreen>
  );
}
