// The OverdueThreads screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function OverdueThreadsScreen() {
  return <Screen header={<ScreenHeader />} />;
}
