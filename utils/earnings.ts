// The arithmetic behind what an instructor sees of their earnings.
import type { Earnings, WeeklyEarning } from '../api/generated';

export function calculateShareUgx(priceUgx: number): number {
  return Math.floor(priceUgx * 0.75);
}

/** What the pending balance lacks for a payout; 0 when it will be paid. */
export function calculateShortfallUgx({ pendingUgx, minimumPayoutUgx }: Earnings): number {
  return Math.max(0, minimumPayoutUgx - pendingUgx);
}

/** Adds each week's share as a fraction of the highest week. */
export function scaleWeeks(weeks: WeeklyEarning[]): (WeeklyEarning & { fraction: number })[] {
  const maxShareUgx = Math.max(1, ...weeks.map((week) => week.shareUgx));
  return weeks.map((week) => ({ ...week, fraction: week.shareUgx / maxShareUgx }));
}
