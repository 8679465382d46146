// React Navigation's theme, built from the app's tokens.
import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { DARK_PALETTE } from '../constants/theme';
import { useColors } from '../hooks/useColors';

const SEMIBOLD_FONT = { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' } as const;
const FONTS = { regular: SEMIBOLD_FONT, medium: SEMIBOLD_FONT, bold: SEMIBOLD_FONT, heavy: SEMIBOLD_FONT };

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...(colors === DARK_PALETTE ? DarkTheme : DefaultTheme),
      fonts: FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.error,
      },
    }),
    [colors],
  );
}
