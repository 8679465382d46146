// The outcome of one payment, and the facts that support needs to find it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Purchase } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Illustration } from '../../components/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatUgx } from '../../utils/numbers';
import { formatPhone } from '../../utils/phone';
import { joinMetadata } from '../../utils/text';
import { describePurchase } from './purchasePresentation';

function ReceiptRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="gap-0.5 px-3.5 py-2.5">
      <Text variant="metadata">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function Receipt({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('checkout');
  const { t: tCommon } = useTranslation();
  const { formatDate } = useFormatters();
  const { illustration, tone, label, message } = describePurchase(purchase, t);
  const { createdAt, settledAt, refund } = purchase;

  return (
    <>
      <View className="items-center gap-2">
        <Illustration name={illustration} tone={tone} size={72} />
        <Text variant="title">{formatUgx(purchase.amountUgx)}</Text>
        <Badge label={label} tone={tone} />
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      </View>
      <ListGroup>
        <ReceiptRow label={t('receipt.course')} value={purchase.courseTitle} />
        <ReceiptRow label={t('receipt.date')} value={formatDate(settledAt ?? createdAt, 'dateTime')} />
        <ReceiptRow
          label={t('payerPhone')}
          value={joinMetadata(tCommon(`networks.${purchase.network}`), formatPhone(purchase.payerPhone))}
        />
        {!!refund?.sentAt && (
          <ReceiptRow label={t('receipt.refundDate')} value={formatDate(refund.sentAt, 'dateTime')} />
        )}
        <ReceiptRow label={t('receipt.reference')} value={purchase.reference} />
      </ListGroup>
    </>
  );
}
