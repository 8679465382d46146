// The InstructorCourses screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function InstructorCoursesScreen() {
  return <Screen header={<ScreenHeader />} />;
}
