// The Courses screen.
import { Screen } from '../../components/Screen';

export function CoursesScreen() {
  return <Screen />;
}
