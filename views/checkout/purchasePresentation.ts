// How each state of a purchase looks and reads, in the checkout, the history and the receipt.
import type { TFunction } from 'i18next';

import type { Purchase } from '../../api/generated';
import type { EmojiName } from '../../constants/emoji';
import type { Tone } from '../../constants/theme';
import { formatUgx } from '../../utils/numbers';
import { formatPhone } from '../../utils/phone';
import { getPurchaseState, type PurchaseState } from '../../utils/purchaseState';

const APPEARANCES: Record<PurchaseState, { tone: Tone; illustration: EmojiName }> = {
  waiting: { tone: 'warning', illustration: 'phone' },
  paid: { tone: 'success', illustration: 'celebration' },
  paidLate: { tone: 'success', illustration: 'celebration' },
  failed: { tone: 'error', illustration: 'phone' },
  expired: { tone: 'neutral', illustration: 'hourglass' },
  refundQueued: { tone: 'info', illustration: 'money' },
  refundSent: { tone: 'info', illustration: 'money' },
  refundFailed: { tone: 'warning', illustration: 'money' },
};

export function describePurchase(purchase: Purchase, t: TFunction<'checkout'>) {
  const state = getPurchaseState(purchase);
  const values = { amount: formatUgx(purchase.amountUgx), phone: formatPhone(purchase.payerPhone) };
  return {
    ...APPEARANCES[state],
    label: t(`states.${state}.label`),
    title: t(`states.${state}.title`),
    message:
      state === 'failed'
        ? t(`failures.${purchase.failure ?? 'unknown'}`, values)
        : t(`states.${state}.message`, values),
  };
}
