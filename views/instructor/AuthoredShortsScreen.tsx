// The AuthoredShorts screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AuthoredShortsScreen() {
  return <Screen header={<ScreenHeader />} />;
}
