// Loads the demo data into a template database that is kept between runs, and copies it for each test.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { DEV_SERVER_PATH } from '../../e2e/harness/paths';
import { buildDatabaseUrl } from '../../e2e/harness/serverProcess';

const TEMPLATE_DATABASE = 'ensigo_screenshots';
const CACHE_DIRECTORY = path.join(tmpdir(), 'ensigo-screenshots');
const MEDIA_DIRECTORY = path.join(CACHE_DIRECTORY, 'media');
const MARKER_PATH = path.join(CACHE_DIRECTORY, 'loaded');
// The demo's deadlines are relative to the time of the load.
const MAX_AGE_MS = 6 * 60 * 60 * 1000;

export function hasRecentDemoData(): boolean {
  const marker = statSync(MARKER_PATH, { throwIfNoEntry: false });
  return marker !== undefined && Date.now() - marker.mtimeMs < MAX_AGE_MS;
}

export async function loadDemoData(): Promise<void> {
  await rm(CACHE_DIRECTORY, { recursive: true, force: true });
  const child = spawn(DEV_SERVER_PATH, ['-reset'], {
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      HTTP_ADDRESS: '127.0.0.1:0',
      DATABASE_URL: buildDatabaseUrl(TEMPLATE_DATABASE),
      REDIS_NAMESPACE: TEMPLATE_DATABASE,
      MEDIA_DIRECTORY,
    },
  });
  let log = '';
  createInterface(child.stderr).on('line', (line) => {
    log += `${line}\n`;
    if (/demo data is (loaded|incomplete)/.test(line)) child.kill();
  });
  await once(child, 'close');
  if (!log.includes('demo data is loaded')) throw new Error(`the demo data did not load:\n${log}`);
  await writeFile(MARKER_PATH, '');
}

/** Returns the settings of a server that owns a copy of the template. That server drops its database on exit. */
export async function copyDemoData(mediaDirectory: string): Promise<Record<string, string>> {
  const databaseName = `${TEMPLATE_DATABASE}_${randomBytes(6).toString('hex')}`;
  await promisify(execFile)('createdb', [
    `--maintenance-db=${buildDatabaseUrl('postgres')}`,
    `--template=${TEMPLATE_DATABASE}`,
    databaseName,
  ]);
  await cp(MEDIA_DIRECTORY, mediaDirectory, { recursive: true });
  return { DATABASE_URL: buildDatabaseUrl(databaseName), MEDIA_DIRECTORY: mediaDirectory };
}
