// The Teach screen.
import { Screen } from '../../components/Screen';

export function TeachScreen() {
  return <Screen />;
}
