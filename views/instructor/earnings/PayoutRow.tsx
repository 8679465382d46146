// One payout: its amount, date, destination and state, and the reason if it failed.
import { useTranslation } from 'react-i18next';

import type { Payout } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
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
    <ListRow
      title={formatUgx(payout.amountUgx)}
      titleWeight="semibold"
      subtitle={joinMetadata(formatDate(payout.sentAt ?? payout.createdAt), formatPhone(payout.momoNumber))}
      trailing={
        <Badge
          label={t(`payouts.statuses.${payout.status}`)}
          tone={STATUS_TONES[payout.status]}
          className="mt-0.5 self-start"
        />
      }
    >
      {payout.status === 'failed' ? (
        <Text variant="metadata" color="error">
          {t(`payouts.failures.${failure}`)} {t('payouts.returned')}
        </Text>
      ) : (
        <Text variant="metadata" selectable numberOfLines={1}>
          {t('payouts.reference', { reference: payout.reference })}
        </Text>
      )}
    </ListRow>
  );
}
