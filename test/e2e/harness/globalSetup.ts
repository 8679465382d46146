// Builds the dev server, a video and the preview once per run, and serves the preview.
// PREVIEW_URL names a running preview, such as Metro's, to use instead.
import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';

import {
  DEV_SERVER_PATH,
  MEDIA_FIXTURE_DIRECTORY,
  PHOTO_PATH,
  PREVIEW_DIRECTORY,
  PROJECT_DIRECTORY,
  VIDEO_PATH,
} from './paths';
import { serveDirectory } from './staticServer';

function runCommand(command: string, commandArguments: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)(command, commandArguments, { cwd: PROJECT_DIRECTORY, env });
}

async function generateVideo() {
  await mkdir(MEDIA_FIXTURE_DIRECTORY, { recursive: true });
  const inputs = ['-loop', '1', '-framerate', '10', '-i', PHOTO_PATH, '-f', 'lavfi', '-i', 'sine'];
  const encoding = '-t 10 -vf scale=320:240 -c:v libx264 -preset ultrafast -pix_fmt yuv420p'.split(' ');
  await runCommand('ffmpeg', ['-y', '-v', 'error', ...inputs, ...encoding, VIDEO_PATH]);
}

export default async function setUpRun() {
  await Promise.all([
    runCommand('go', ['-C', 'server', 'build', '-o', DEV_SERVER_PATH, './dev']),
    generateVideo(),
  ]);
  if (process.env.PREVIEW_URL) return;

  await runCommand('npx', ['expo', 'export', '--platform', 'web', './dev']);
  const preview = await serveDirectory(PREVIEW_DIRECTORY);
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
