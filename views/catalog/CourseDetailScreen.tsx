// The CourseDetail screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CourseDetailScreen() {
  return <Screen header={<ScreenHeader />} />;
}
