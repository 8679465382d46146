// The ApplicationReview screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ApplicationReviewScreen() {
  return <Screen header={<ScreenHeader />} />;
}
