// The colour tokens of the system's current colour scheme.
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return Appearance.getColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

export function useColors(): Palette {
  return useSyncExternalStore(subscribeToAppearance, getPalette);
}
