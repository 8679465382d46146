// Exports the Android and iOS Hermes bundles, and fails if one holds dev or test code, lacks the
// stylesheet, or exceeds its size budget.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 2_000_000;
// A source map names each module by its path from the project root.
const FORBIDDEN_SOURCE = /^\/?(dev|test|node_modules\/(react-dom|react-native-web))\/|\.test\.tsx?$/;
const ENTRY_SOURCE = /^\/?index\.tsx$/;

const resolveOutput = (file) => path.join(OUTPUT_DIRECTORY, file);
const readJson = (file) => JSON.parse(readFileSync(resolveOutput(file), 'utf8'));

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function findViolations(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const bytecode = readFileSync(resolveOutput(bundle));
  const { sources } = readJson(`${bundle}.map`);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce((total, file) => total + statSync(resolveOutput(file)).size, 0);
  console.log(
    `${platform}: bundle ${bytecode.length} of ${MAX_BUNDLE_BYTES} bytes, assets ${assetBytes} of ${MAX_ASSET_BYTES} bytes`,
  );

  const violations = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)).map((source) => `contains ${source}`),
    !sources.some((source) => ENTRY_SOURCE.test(source)) && 'has a source map whose paths are not recognised',
    !bundle.endsWith('.hbc') && 'is not Hermes bytecode',
    !bytecode.includes('color-background') && 'lacks the NativeWind stylesheet',
    bytecode.length > MAX_BUNDLE_BYTES && 'exceeds MAX_BUNDLE_BYTES',
    assetBytes > MAX_ASSET_BYTES && 'has assets that exceed MAX_ASSET_BYTES',
  ];
  return violations.filter(Boolean).map((violation) => `The ${platform} bundle ${violation}.`);
}

exportBundles();
const violations = PLATFORMS.flatMap(findViolations);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
