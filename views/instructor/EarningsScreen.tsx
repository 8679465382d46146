// The Earnings screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function EarningsScreen() {
  return <Screen header={<ScreenHeader />} />;
}
