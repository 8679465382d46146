// The Search screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SearchScreen() {
  return <Screen header={<ScreenHeader />} />;
}
