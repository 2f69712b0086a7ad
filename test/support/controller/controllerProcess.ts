import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

function spawnProcess(entryPath, settings) {
  const child = spawn(process.execPath, [entryPath], { env: { ...process.env, ...settings } });
  const exitCode = once(child, 'close').then(([code]) => code);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => chunks.push(chunk));
  return {
    pid: child.pid,
    exitCode,
    getOutput: () => chunks.join(''),
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Makes a production build of the controller, in a directory from which its packages resolve. */
export async function buildController() {
  const DIST_DIR = path.join('node_modules/.cache', `watthall-${randomUUID()}`);
  const buildArguments = ['--import', 'tsx', 'scripts/build.ts', 'controller'];
  await promisify(execFile)(process.execPath, buildArguments, {
    env: { ...process.env, DIST_DIR },
  });
  return {
    spawnProcess: (settings) => spawnProcess(path.join(DIST_DIR, 'controller/main.mjs'), settings),
    deleteFiles: () => rm(DIST_DIR, { recursive: true }),
  };
}
