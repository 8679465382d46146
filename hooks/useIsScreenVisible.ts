// Whether the calling screen has the focus, with the app in the foreground.
import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';

export function useIsScreenVisible(): boolean {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}
