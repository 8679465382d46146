// The PurchaseHistory screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PurchaseHistoryScreen() {
  return <Screen header={<ScreenHeader />} />;
}
