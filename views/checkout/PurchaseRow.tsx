// One payment in the history, which opens its receipt.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Purchase } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatUgx } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';
import { describePurchase } from './purchasePresentation';

export function PurchaseRow({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('checkout');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { label, tone } = describePurchase(purchase, t);

  return (
    <Card
      onPress={() => navigation.navigate('Receipt', { purchaseId: purchase.id })}
      className="gap-0.5 p-3.5"
    >
      <Text variant="label" weight="bold" numberOfLines={2}>
        {purchase.courseTitle}
      </Text>
      <Text variant="metadata">
        {joinMetadata(formatDate(purchase.createdAt, 'dateTime'), tCommon(`networks.${purchase.network}`))}
      </Text>
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={label} tone={tone} />
        <Text
          variant="label"
          weight="bold"
          color={purchase.status === 'succeeded' ? 'onSurface' : 'onSurfaceVariant'}
        >
          {formatUgx(purchase.amountUgx)}
        </Text>
      </View>
    </Card>
  );
}
