// The InstructorApplication screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function InstructorApplicationScreen() {
  return <Screen header={<ScreenHeader />} />;
}
