// The delay between attempts to reach the server.

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure up to a minute. `random`, from 0 to 1, spreads phones over the upper half of that. */
export function getBackoffDelayMs(failureCount: number, random: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + random)) / 2;
}
