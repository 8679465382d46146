// The Shorts screen.
import { Screen } from '../../components/Screen';

export function ShortsScreen() {
  return <Screen />;
}
