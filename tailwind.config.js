// Turns the tokens of constants/colors.json into classes (`onSurface` becomes `text-on-surface`) that
// follow the system's colour scheme, and declares the type scale and the radii.
const colors = require('./constants/colors.json');

const toKebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toRgbChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');

const buildVariables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--color-${toKebabCase(token)}`, toRgbChannels(hex)]),
  );

const colorClasses = Object.fromEntries(
  Object.keys(colors.light)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

module.exports = {
  content: { relative: true, files: ['./{app,views,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // Each Inter weight is its own family, so `font-bold` selects a family and must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: colorClasses,
      fontFamily: { regular: ['Inter_400Regular'], semibold: ['Inter_600SemiBold'], bold: ['Inter_700Bold'] },
      fontSize: {
        title: ['26px', '32px'],
        heading: ['20px', '26px'],
        section: ['17px', '22px'],
        body: ['15px', '21px'],
        metadata: ['13px', '18px'],
        badge: ['12px', '16px'],
      },
      borderRadius: { card: '16px', control: '14px', chip: '12px', badge: '8px', sheet: '24px' },
      spacing: { control: '52px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildVariables(colors.dark) },
      }),
  ],
};
