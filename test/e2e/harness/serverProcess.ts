// Runs the dev server on a free port, with a database, Redis namespace and media directory of its own.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_SERVER_PATH } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/ensigo_dev?password=ensigo&sslmode=disable';
const LISTENING_LINE = /dev server is listening.*?(http:\/\/[\d.:]+)/;

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function startServerProcess(settings: Record<string, string>) {
  const instanceName = `ensigo_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'ensigo-e2e-'));
  const child = spawn(DEV_SERVER_PATH, ['-seed=false', '-temporary'], {
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      HTTP_ADDRESS: '127.0.0.1:0',
      PUBLIC_URL: '',
      DATABASE_URL: buildDatabaseUrl(instanceName),
      DATABASE_MAX_CONNECTIONS: '6',
      REDIS_NAMESPACE: instanceName,
      MEDIA_DIRECTORY: mediaDirectory,
      ...settings,
    },
  });
  const exit = once(child, 'close');

  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => {
      log += chunk;
      const listeningUrl = LISTENING_LINE.exec(log)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    exit.then(() => reject(new Error(`the dev server exited during start-up:\n${log}`)), reject);
  });

  async function stop() {
    child.kill();
    await exit;
    await rm(mediaDirectory, { recursive: true });
  }

  return { url, getLog: () => log, stop };
}
