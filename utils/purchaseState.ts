// What a purchase means to its buyer, and how often to ask the server about it.
import type { Purchase } from '../api/generated';

export const APPROVAL_WINDOW_SEC = 180;
/** How long the server keeps asking the provider about an expired purchase. */
export const RECONCILIATION_WINDOW_MS = 72 * 60 * 60 * 1000;

const OPEN_POLL_INTERVAL_MS = 3000;
const LATE_POLL_INTERVAL_MS = 10_000;
const LATE_POLL_WINDOW_MS = 15 * 60 * 1000;

export type PurchaseState =
  'waiting' | 'paid' | 'paidLate' | 'failed' | 'expired' | 'refundQueued' | 'refundSent' | 'refundFailed';

const REFUND_STATES = { queued: 'refundQueued', sent: 'refundSent', failed: 'refundFailed' } as const;

export function getPurchaseState({ status, refund, isLate }: Purchase): PurchaseState {
  if (status === 'initiated' || status === 'pending') return 'waiting';
  if (status !== 'succeeded') return status;
  if (refund) return REFUND_STATES[refund.status];
  return isLate ? 'paidLate' : 'paid';
}

/** An expired purchase can still be paid, most often within minutes. `ageMs` is the time since its prompt. */
export function getPollInterval(purchase: Purchase | undefined, ageMs: number): number | false {
  const state = purchase && getPurchaseState(purchase);
  if (state === 'waiting') return OPEN_POLL_INTERVAL_MS;
  if (ageMs >= LATE_POLL_WINDOW_MS) return false;
  if (state === undefined) return OPEN_POLL_INTERVAL_MS;
  return state === 'expired' ? LATE_POLL_INTERVAL_MS : false;
}
