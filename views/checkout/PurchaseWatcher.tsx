// Follows unresolved purchases on every screen: returns to an open one after a restart, and updates the
// library and tells the user when a payment arrives.
import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase } from '../../api/generated';
import { useRequestNotificationPermission } from '../../hooks/useNotifications';
import { applyPurchaseOutcome, usePurchase } from '../../hooks/usePurchases';
import { showToast } from '../../stores/toastStore';
import {
  getWatchDurationMs,
  unwatchPurchase,
  useWatchedPurchaseStore,
} from '../../stores/watchedPurchaseStore';
import { playSuccessHaptic } from '../../utils/haptics';
import { getPurchaseState, RECONCILIATION_WINDOW_MS } from '../../utils/purchaseState';
import { describePurchase } from './purchasePresentation';

function WatchedPurchase({ purchaseId, isRestored }: { purchaseId: string; isRestored: boolean }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const requestNotificationPermission = useRequestNotificationPermission();
  const shouldReopenCheckout = useRef(isRestored);
  const { data: purchase } = usePurchase(purchaseId);

  function announcePayment(paidPurchase: Purchase) {
    if (paidPurchase.refund) {
      showToast(describePurchase(paidPurchase, t).message, 'info');
      return;
    }
    playSuccessHaptic();
    requestNotificationPermission();
    if (navigationContainer?.getCurrentRoute()?.name !== 'Checkout') {
      showToast(t('paymentReceived', { title: paidPurchase.courseTitle }));
    }
  }

  const handleStatusChange = useEffectEvent(() => {
    if (!purchase) return;
    if (getPurchaseState(purchase) === 'waiting') {
      if (shouldReopenCheckout.current) navigation.navigate('Checkout', { courseId: purchase.courseId });
      shouldReopenCheckout.current = false;
      return;
    }
    applyPurchaseOutcome(purchase);
    if (purchase.status === 'succeeded') announcePayment(purchase);
    const canStillSucceed =
      purchase.status === 'expired' && getWatchDurationMs(purchaseId) < RECONCILIATION_WINDOW_MS;
    if (!canStillSucceed) unwatchPurchase(purchaseId);
  });
  useEffect(() => handleStatusChange(), [purchase?.status]);

  return null;
}

export function PurchaseWatcher() {
  const purchases = useWatchedPurchaseStore((state) => state.purchases);
  const [restoredPurchases] = useState(purchases);

  return purchases.map((purchase) => (
    <WatchedPurchase
      key={purchase.id}
      purchaseId={purchase.id}
      isRestored={restoredPurchases.includes(purchase)}
    />
  ));
}
