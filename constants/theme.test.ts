// The contrast of each text colour on the fills that it is used with.
import { type ColorToken, DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ON_FILL: [ColorToken, ColorToken][] = [
  ['onSurface', 'background'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['primary', 'background'],
  ['error', 'background'],
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['onInverseSurface', 'inverseSurface'],
  ...Object.values(TONE_COLORS).map(({ content, container }): [ColorToken, ColorToken] => [
    content,
    container,
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_ON_FILL)('has enough contrast for %s on %s', (text, fill) => {
    const luminances = [getLuminance(palette[text]), getLuminance(palette[fill])];

    const actual = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
