// Exports the Hermes bundles and reads them, for check-bundles.mjs and the app benchmark.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const MAX_BUNDLE_BYTES = 7_000_000;
export const MAX_ASSET_BYTES = 2_000_000;

const OUTPUT_DIRECTORY = 'dist';

const resolveOutput = (file) => path.join(OUTPUT_DIRECTORY, file);
const readJson = (file) => JSON.parse(readFileSync(resolveOutput(file), 'utf8'));

export function exportBundles(platforms) {
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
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

export function readBundle(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    fileName: bundle,
    bytecode: readFileSync(resolveOutput(bundle)),
    sources: readJson(`${bundle}.map`).sources,
    assetBytes: assetPaths.reduce((total, file) => total + statSync(resolveOutput(file)).size, 0),
  };
}
