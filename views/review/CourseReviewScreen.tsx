// The CourseReview screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CourseReviewScreen() {
  return <Screen header={<ScreenHeader />} />;
}
