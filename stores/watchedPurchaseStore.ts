// The purchases whose outcome this phone still waits for, also after a restart.
import { createAccountStore } from './accountStore';

interface WatchedPurchase {
  id: string;
  /** By the phone's clock, which can differ from the server's. */
  startedAtMs: number;
}

export const useWatchedPurchaseStore = createAccountStore<{ purchases: WatchedPurchase[] }>(
  'watchedPurchases',
  {
    purchases: [],
  },
);

function findWatchedPurchase(purchaseId: string): WatchedPurchase | undefined {
  return useWatchedPurchaseStore.getState().purchases.find(({ id }) => id === purchaseId);
}

export function watchPurchase(purchaseId: string): void {
  if (findWatchedPurchase(purchaseId)) return;
  useWatchedPurchaseStore.setState(({ purchases }) => ({
    purchases: [...purchases, { id: purchaseId, startedAtMs: Date.now() }],
  }));
}

export function unwatchPurchase(purchaseId: string): void {
  useWatchedPurchaseStore.setState(({ purchases }) => ({
    purchases: purchases.filter(({ id }) => id !== purchaseId),
  }));
}

/** Returns Infinity for a purchase that is not watched. */
export function getWatchDurationMs(purchaseId: string): number {
  return Date.now() - (findWatchedPurchase(purchaseId)?.startedAtMs ?? -Infinity);
}
