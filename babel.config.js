// Compiles the app with Expo's preset and NativeWind's className support.
module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] };
};
