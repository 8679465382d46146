// The Mobile Money number and network of the enclosing FormProvider. The number preselects the network.
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Network } from '../../../api/generated';
import { ChipField } from '../../../components/ChipField';
import { PhoneField } from '../../../components/PhoneField';
import type { PayoutAccountFormValues } from '../../../utils/instructorSchemas';
import { guessNetwork, parsePhone } from '../../../utils/phone';

export function PayoutAccountFields() {
  const { t } = useTranslation(['instructor', 'common']);
  const { control, setValue } = useFormContext<PayoutAccountFormValues>();

  function preselectNetwork(text: string) {
    const result = parsePhone(text);
    const network = 'phone' in result && guessNetwork(result.phone);
    if (network) setValue('momoNetwork', network, { shouldValidate: true });
  }

  return (
    <>
      <PhoneField
        control={control}
        name="momoNumber"
        label={t('payoutNumber.label')}
        hint={t('payoutNumber.hint')}
        onChangeText={preselectNetwork}
      />
      <ChipField
        control={control}
        name="momoNetwork"
        label={t('payoutNumber.network')}
        options={Object.values(Network).map((value) => ({ value, label: t(`common:networks.${value}`) }))}
      />
    </>
  );
}
