// The Checkout screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CheckoutScreen() {
  return <Screen header={<ScreenHeader />} />;
}
