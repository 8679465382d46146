// A Mobile Money number in large type, for the instructor to check.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { PayoutAccount } from '../../../utils/instructorSchemas';
import { formatPhone } from '../../../utils/phone';

export function PayoutAccountCard({ account }: { account: PayoutAccount }) {
  const { t } = useTranslation();
  return (
    <View className="items-center rounded-card bg-selected p-4">
      <Text variant="title" color="onSelected">
        {formatPhone(account.momoNumber)}
      </Text>
      <Text variant="label" color="onSelected">
        {t(`networks.${account.momoNetwork}`)}
      </Text>
    </View>
  );
}
