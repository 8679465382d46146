// The NewShort screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function NewShortScreen() {
  return <Screen header={<ScreenHeader />} />;
}
