// The PayoutNumber screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PayoutNumberScreen() {
  return <Screen header={<ScreenHeader />} />;
}
