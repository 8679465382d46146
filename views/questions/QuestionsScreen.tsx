// The Questions screen.
import { Screen } from '../../components/Screen';

export function QuestionsScreen() {
  return <Screen />;
}
