// The Receipt screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReceiptScreen() {
  return <Screen header={<ScreenHeader />} />;
}
