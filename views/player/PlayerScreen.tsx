// The Player screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PlayerScreen() {
  return <Screen header={<ScreenHeader />} />;
}
