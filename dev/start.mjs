// `npm run dev`: starts the dev server (API and worker), the browser preview and Metro for a phone.
// When one of them exits, the others are stopped. README.md in this directory lists the options.
import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const SERVER_PATH = path.resolve('server/bin/ensigo-dev');
const POLL_INTERVAL_MS = 300;
const HTTP_ADDRESS = process.env.HTTP_ADDRESS ?? '127.0.0.1:8080';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' }, 'no-seed': { type: 'boolean' } },
});
const children = [];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return lanAddress ?? exitWithMessage('--lan needs a network interface with an IPv4 address.');
}

function buildServer() {
  console.log('Building the server…');
  const result = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_PATH, './dev'], { stdio: 'inherit' });
  if (result.error) exitWithMessage('Go is not on PATH: install the version that README.md names.');
  if (result.status !== 0) process.exit(1);
}

function startProcess(command, commandArguments, { env, cwd, stdin = 'ignore' }) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  children.push(child);
}

async function waitUntilResponding(url) {
  const isResponding = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isResponding())) await sleep(POLL_INTERVAL_MS);
}

process.on('exit', () => children.forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

const port = HTTP_ADDRESS.split(':').at(-1);
const serverUrl = `http://${options.lan ? findLanAddress() : '127.0.0.1'}:${port}`;

// The server checks PostgreSQL, Redis and ffmpeg itself, and exits with a line that names what is missing.
buildServer();
startProcess(SERVER_PATH, [`-seed=${!options['no-seed']}`, `-reset=${Boolean(options.reset)}`], {
  cwd: 'server',
  env: { HTTP_ADDRESS: options.lan ? `0.0.0.0:${port}` : HTTP_ADDRESS, PUBLIC_URL: serverUrl },
});
await waitUntilResponding(`${serverUrl}/healthz`);

// Headless, Expo neither downloads its desktop debugger nor advertises itself on the network.
const expoEnv = {
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_SERVER_URL: serverUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
startProcess(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', PREVIEW_PORT, './dev'],
  {
    env: { ...expoEnv, BROWSER: 'none' },
  },
);
await waitUntilResponding(`http://localhost:${PREVIEW_PORT}`);

console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}\nAPI: ${serverUrl}/v1`);
console.log('Sign-in codes appear in this log. dev/README.md lists the demo logins.\n');
const hostOption = options.lan ? '--lan' : '--localhost';
startProcess(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', hostOption, '--port', METRO_PORT], {
  env: expoEnv,
  stdin: 'inherit',
});
