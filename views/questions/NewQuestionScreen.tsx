// The NewQuestion screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function NewQuestionScreen() {
  return <Screen header={<ScreenHeader />} />;
}
