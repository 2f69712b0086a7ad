import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = process.env.DIST_DIR ?? 'dist';
const COMPRESSIBLE_FILE = /\.(js|css|html|wasm|ttf)$/;
/** The maximum, 11, takes twenty times as long for 8 % smaller files. */
const BROTLI_QUALITY = 9;

/** Bundles a workspace with core, whose source is TypeScript; other packages stay external. */
async function bundleProgram(workspace: string): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(`${workspace}/package.json`, 'utf8'));
  await build({
    entryPoints: [`${workspace}/src/main.ts`],
    outdir: path.join(OUTPUT_DIRECTORY, workspace),
    outExtension: { '.js': '.mjs' },
    splitting: true,
    chunkNames: '[name]',
    external: Object.keys(dependencies).filter((name) => name !== '@watthall/core'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}

async function copyMigrations(): Promise<void> {
  const migrationsDirectory = path.join(OUTPUT_DIRECTORY, 'migrations');
  await rm(migrationsDirectory, { recursive: true, force: true });
  await cp('server/migrations', migrationsDirectory, { recursive: true });
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content, { params }));
  await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(content));
}

function runPackageCommand(...commandLine: string[]): void {
  execFileSync('npx', ['--no', '--', ...commandLine], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

async function exportWebApp(): Promise<void> {
  const webDirectory = path.join(OUTPUT_DIRECTORY, 'web');
  runPackageCommand('expo', 'export', '--platform', 'web', '--output-dir', webDirectory);
  runPackageCommand('setup-skia-web', webDirectory);
  const fileNames = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
      .map((fileName) => writeCompressedCopies(path.join(webDirectory, fileName))),
  );
}

const TARGETS: Record<string, () => Promise<unknown>> = {
  server: () => Promise.all([bundleProgram('server'), copyMigrations()]),
  controller: () => bundleProgram('controller'),
  web: exportWebApp,
};

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(TARGETS)) {
  const buildTarget = TARGETS[name];
  if (!buildTarget)
    throw new Error(`Unknown target "${name}"; expected ${Object.keys(TARGETS).join(', ')}`);
  await buildTarget();
}
