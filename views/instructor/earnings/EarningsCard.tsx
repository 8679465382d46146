// The pending balance with its payout date, over the totals since the first sale.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Earnings } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { calculateShortfallUgx, scaleWeeks } from '../../../utils/earnings';
import { formatCount, formatUgx } from '../../../utils/numbers';

const SPARKLINE_WEEK_COUNT = 6;
const SPARKLINE_HEIGHT = 36;

function Sparkline({ earnings }: { earnings: Earnings }) {
  const weeks = scaleWeeks(earnings.weeks.slice(-SPARKLINE_WEEK_COUNT));
  return (
    <View aria-hidden className="flex-1 flex-row items-end justify-end gap-1 overflow-hidden">
      {weeks.map(({ startDate, fraction }, index) => (
        <View
          key={startDate}
          className={`w-2 shrink rounded-[3px] ${index === weeks.length - 1 ? 'bg-primary' : 'bg-primary/30'}`}
          style={{ height: 4 + fraction * SPARKLINE_HEIGHT }}
        />
      ))}
    </View>
  );
}

/** With `onPress`, the card is the dashboard's link to the earnings screen and has a small chart. */
export function EarningsCard({ earnings, onPress }: { earnings: Earnings; onPress?: () => void }) {
  const { t } = useTranslation('instructor');
  const { formatDate } = useFormatters();
  const shortfallUgx = calculateShortfallUgx(earnings);
  const totals = [
    { label: t('earnings.gross'), amountUgx: earnings.grossUgx },
    { label: t('earnings.share'), amountUgx: earnings.shareUgx },
    { label: t('earnings.paid'), amountUgx: earnings.paidUgx },
  ];

  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-2">
        <View className="shrink">
          <Text variant="metadata">{t('earnings.pending')}</Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatUgx(earnings.pendingUgx)}
          </Text>
        </View>
        {onPress && <Sparkline earnings={earnings} />}
      </View>
      <View className="-mt-2 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="metadata" color={shortfallUgx > 0 ? undefined : 'primary'}>
            {shortfallUgx > 0
              ? t('earnings.shortfall', { amount: formatUgx(shortfallUgx) })
              : t('earnings.nextPayout', { date: formatDate(earnings.nextPayoutDate, 'weekdayDate') })}
          </Text>
          {earnings.queuedUgx > 0 && (
            <Text variant="metadata" color="info">
              {t('earnings.queued', { amount: formatUgx(earnings.queuedUgx) })}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-outline pt-2.5">
        {totals.map(({ label, amountUgx }) => (
          <View key={label} className="min-w-16">
            <Text variant="metadata">{label}</Text>
            <Text variant="label">{formatCount(amountUgx)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
