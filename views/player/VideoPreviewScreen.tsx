// The VideoPreview screen.
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function VideoPreviewScreen() {
  return <Screen header={<ScreenHeader />} />;
}
