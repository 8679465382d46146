// The CourseEditor screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CourseEditorScreen() {
  return <Screen header={<ScreenHeader />} />;
}
