import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Strings that survive minification, by the file in dev/ that contains each. */
const MARKERS_BY_DEV_FILE = {
  'dev/client/RoleSignIn.tsx': '/dev/sessions',
  'dev/demo/seedDemo.ts': '@demo.example',
  'dev/demo/sites.ts': 'Sandtorkai',
  'dev/panel/page.ts': 'Development panel',
  'dev/building/siteRegistry.ts': 'dev_controller_keys',
  'dev/hardware/zigbeeModels.ts': 'SIM-D1',
  'dev/server/devBackend.ts': 'development-only-session-secret',
};

const outputDirectory = process.env.DIST_DIR ?? 'dist';
const bundlePaths = (await readdir(outputDirectory, { recursive: true }))
  .filter((fileName) => /\.m?js$/.test(fileName))
  .map((fileName) => path.join(outputDirectory, fileName));
if (bundlePaths.length === 0)
  throw new Error(`${outputDirectory} holds no bundle; run npm run build`);

for (const [devFile, marker] of Object.entries(MARKERS_BY_DEV_FILE)) {
  if (!(await readFile(devFile)).includes(marker)) {
    throw new Error(`${devFile} no longer contains its marker "${marker}"`);
  }
  for (const bundlePath of bundlePaths) {
    if ((await readFile(bundlePath)).includes(marker)) {
      throw new Error(`${bundlePath} contains "${marker}" from ${devFile}`);
    }
  }
}
console.log(`None of the ${bundlePaths.length} bundles contains code from dev/.`);
