// Exports the Android and iOS Hermes bundles, and fails if one holds dev or test code, lacks the
// stylesheet, or exceeds its size budget.
import { exportBundles, MAX_ASSET_BYTES, MAX_BUNDLE_BYTES, readBundle } from './bundles.mjs';

const PLATFORMS = ['android', 'ios'];
// A source map names each module by its path from the project root.
const FORBIDDEN_SOURCE = /^\/?(dev|test|node_modules\/(react-dom|react-native-web))\/|\.test\.tsx?$/;
const ENTRY_SOURCE = /^\/?index\.tsx$/;

function findViolations(platform) {
  const { fileName, bytecode, sources, assetBytes } = readBundle(platform);
  console.log(
    `${platform}: bundle ${bytecode.length} of ${MAX_BUNDLE_BYTES} bytes, assets ${assetBytes} of ${MAX_ASSET_BYTES} bytes`,
  );

  const violations = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)).map((source) => `contains ${source}`),
    !sources.some((source) => ENTRY_SOURCE.test(source)) && 'has a source map whose paths are not recognised',
    !fileName.endsWith('.hbc') && 'is not Hermes bytecode',
    !bytecode.includes('color-background') && 'lacks the NativeWind stylesheet',
    bytecode.length > MAX_BUNDLE_BYTES && 'exceeds MAX_BUNDLE_BYTES',
    assetBytes > MAX_ASSET_BYTES && 'has assets that exceed MAX_ASSET_BYTES',
  ];
  return violations.filter(Boolean).map((violation) => `The ${platform} bundle ${violation}.`);
}

exportBundles(PLATFORMS);
const violations = PLATFORMS.flatMap(findViolations);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
