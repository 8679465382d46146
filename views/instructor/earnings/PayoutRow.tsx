// One payout: its amount, date, destination and state, and the reason if it failed.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Payout } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatUgx } from '../../../utils/numbers';
import { formatPhone } from '../../../utils/phone';
import { joinMetadata } from '../../../utils/text';

const STATUS_TONES = { queued: 'info', sent: 'success', failed: 'error' } as const;

// The other failures concern a payer's approval or our own wallet, so the instructor can only wait.
const RECIPIENT_FAILURES = ['account_not_found', 'account_restricted', 'limit_reached'] as const;

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation('instructor');
  const { formatDate } = useFormatters();
  const failure =
    RECIPIENT_FAILURES.find((recipientFailure) => recipientFailure === payout.failure) ?? 'other';

  return (
    <View className="gap-0.5 px-3.5 py-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{formatUgx(payout.amountUgx)}</Text>
        <Badge label={t(`payouts.statuses.${payout.status}`)} tone={STATUS_TONES[payout.status]} />
      </View>
      <Text variant="metadata">
        {joinMetadata(formatDate(payout.sentAt ?? payout.createdAt), formatPhone(payout.momoNumber))}
      </Text>
      {payout.status === 'failed' ? (
        <Text variant="metadata" color="error">
          {t(`payouts.failures.${failure}`)} {t('payouts.returned')}
        </Text>
      ) : (
        <Text variant="metadata" selectable>
          {t('payouts.reference', { reference: payout.reference })}
        </Text>
      )}
    </View>
  );
}
