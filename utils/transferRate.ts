// Estimates the speed of an upload and the time that it still needs.

// The weight of the newest chunk. A low weight keeps the estimate steady on an uneven connection.
const SMOOTHING_FACTOR = 0.2;

export function updateTransferRate(
  previousBytesPerSec: number | undefined,
  sizeBytes: number,
  elapsedMs: number,
): number {
  const bytesPerSec = (sizeBytes * 1000) / Math.max(1, elapsedMs);
  if (previousBytesPerSec === undefined) return bytesPerSec;
  // Averaging seconds per byte, not bytes per second, keeps one fast chunk from hiding the slow ones.
  return 1 / (SMOOTHING_FACTOR / bytesPerSec + (1 - SMOOTHING_FACTOR) / previousBytesPerSec);
}

/** Rounds up, so that an unfinished upload never shows 0 minutes. */
export function estimateRemainingMinutes(remainingBytes: number, bytesPerSec: number): number {
  return Math.max(1, Math.ceil(remainingBytes / bytesPerSec / 60));
}
