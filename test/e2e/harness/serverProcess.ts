// Runs the dev server on a free port, with a database, Redis namespace and media directory of its own.
import { spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_SERVER_PATH, PROJECT_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/ensigo_dev?password=ensigo&sslmode=disable';
const LISTENING_LINE = /dev server is listening.*?(http:\/\/[\d.:]+)/;

/** Each Playwright worker of each checkout reuses one database, which `-reset` empties. */
function buildDatabaseUrl(workerIndex: number): string {
  const checkoutHash = createHash('sha256').update(PROJECT_DIRECTORY).digest('hex').slice(0, 8);
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `ensigo_e2e_${checkoutHash}_${workerIndex}`;
  return url.href;
}

export async function startServerProcess(workerIndex: number, settings: Record<string, string>) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'ensigo-e2e-'));
  const child = spawn(DEV_SERVER_PATH, ['-seed=false', '-reset'], {
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      HTTP_ADDRESS: '127.0.0.1:0',
      PUBLIC_URL: '',
      DATABASE_URL: buildDatabaseUrl(workerIndex),
      DATABASE_MAX_CONNECTIONS: '6',
      REDIS_NAMESPACE: `ensigo-e2e-${randomUUID()}`,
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
