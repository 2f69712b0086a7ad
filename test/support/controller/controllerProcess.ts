import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SOURCE_CONTROLLER_ARGUMENTS = ['--import', 'tsx', 'controller/src/main.ts'];
export const BUILT_CONTROLLER_ARGUMENTS = [
  path.join(process.env.DIST_DIR ?? 'dist', 'controller/main.mjs'),
];

/** Runs the controller's production entry point as a child process. */
export function spawnController(settings, nodeArguments = SOURCE_CONTROLLER_ARGUMENTS) {
  const child = spawn(process.execPath, nodeArguments, { env: { ...process.env, ...settings } });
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
