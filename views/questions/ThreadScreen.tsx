// The Thread screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ThreadScreen() {
  return <Screen header={<ScreenHeader />} />;
}
