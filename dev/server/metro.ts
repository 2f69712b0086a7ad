import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const STATUS_POLL_INTERVAL_MS = 250;

const { resolve: resolveModule } = createRequire(import.meta.url);

interface MetroOptions {
  port: number;
  serverUrl: string;
  servesLan: boolean;
}

/** Runs `expo start` on the development entry point. */
export function spawnMetro({ port, serverUrl, servesLan }: MetroOptions): ChildProcess {
  execFileSync('npx', ['--no', 'setup-skia-web', 'public'], { cwd: PROJECT_DIRECTORY });
  const nodeArguments = servesLan ? [] : ['--require', resolveModule('./bindLoopback.cjs')];
  const expoArguments = ['start', '--port', String(port), servesLan ? '--lan' : '--localhost'];
  return spawn(
    process.execPath,
    [...nodeArguments, resolveModule('expo/bin/cli'), ...expoArguments],
    {
      cwd: PROJECT_DIRECTORY,
      // Its standard output would print a second address, at which the API is missing.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
}

export async function waitForMetro(metro: ChildProcess, metroUrl: string): Promise<void> {
  while (metro.exitCode === null) {
    const response = await fetch(`${metroUrl}/status`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(STATUS_POLL_INTERVAL_MS);
  }
  throw new Error(`expo start exited with code ${metro.exitCode}`);
}

/** Metro bundles on the first request, which would otherwise leave the browser blank for a minute. */
export async function buildWebBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} has no script element`);
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}
