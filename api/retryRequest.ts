// Repeats an idempotent request through transient failures, with exponential backoff.
import { getBackoffDelayMs } from '../utils/backoff';
import { ApiError, isTransientError } from './apiError';

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Rejects with the first permanent error, or with the latest error once `signal` is aborted. */
export async function retryRequest<Body>(
  request: () => Promise<Body>,
  signal: AbortSignal,
  onRetry?: () => void,
): Promise<Body> {
  for (let failureCount = 1; ; failureCount++) {
    try {
      return await request();
    } catch (error) {
      if (signal.aborted || !isTransientError(error)) throw error;
      onRetry?.();
      const requestedDelayMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
      await waitForDelay(Math.max(getBackoffDelayMs(failureCount, Math.random()), requestedDelayMs), signal);
      if (signal.aborted) throw error;
    }
  }
}
