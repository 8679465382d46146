// The ShortReview screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ShortReviewScreen() {
  return <Screen header={<ScreenHeader />} />;
}
