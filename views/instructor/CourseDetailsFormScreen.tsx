// The CourseDetailsForm screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CourseDetailsFormScreen() {
  return <Screen header={<ScreenHeader />} />;
}
