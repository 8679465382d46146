// Compiles global.css before the tests, so that components get the styles that they have on a phone.
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');

const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

module.exports = () => {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    stdio: 'pipe',
  });
  writeFileSync(
    'test/styles.generated.json',
    JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })),
  );
};
