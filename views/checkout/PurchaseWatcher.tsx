// Follows open purchases while the user is on other screens.

export function PurchaseWatcher() {
  return null;
}
