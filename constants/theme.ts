// Typed access to the design tokens, for props that take a value and not a class name.
import palettes from './colors.json';

export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;

export const LIGHT_PALETTE: Palette = palettes.light;
export const DARK_PALETTE: Palette = palettes.dark;

export const ANIMATION_DURATION_MS = 160;
export const SCREEN_MARGIN = 16;

/** The meaning of a status. Each tone is a text colour on a pastel fill. */
export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const TONE_COLORS: Record<Tone, { content: ColorToken; container: ColorToken }> = {
  neutral: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
  success: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  info: { content: 'info', container: 'infoContainer' },
};
