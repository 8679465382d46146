// The CourseQuestions screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CourseQuestionsScreen() {
  return <Screen header={<ScreenHeader />} />;
}
