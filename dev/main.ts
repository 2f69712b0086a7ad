import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { SIGN_IN_RETURN_ROUTE } from '@watthall/core/accounts/schemas';
import { subMonths } from 'date-fns';
import dotenv from 'dotenv';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { ensureDatabase, getDatabaseUrl } from './server/database';
import { startDevBackend } from './server/devBackend';
import { buildWebBundle, spawnMetro, waitForMetro } from './server/metro';

const HISTORY_MONTH_COUNT = 14;

function findLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry) throw new Error('--lan needs a network interface with an IPv4 address');
  return entry.address;
}

async function runDevelopment(): Promise<void> {
  dotenv.config();
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  const lanAddress = values.lan ? findLanAddress() : undefined;
  const host = lanAddress ?? '127.0.0.1';
  const port = await getPort({ port: 8080, host });
  const metroPort = await getPort({ port: 8081, host });
  const metroUrl = `http://127.0.0.1:${metroPort}`;
  const expoGoUrl = `exp://${host}:${metroPort}`;

  console.log('Starting Watthall. The first run takes a minute or two to bundle the app.');
  const metro = spawnMetro({
    port: metroPort,
    serverUrl: `http://${host}:${port}`,
    servesLan: values.lan,
  });
  process.on('exit', () => metro.kill());
  const backend = await startDevBackend({
    databaseUrl,
    port,
    lanAddress,
    historyStart: subMonths(new Date(), HISTORY_MONTH_COUNT).getTime(),
    extraReturnUrls: [
      `http://localhost:${port}/${SIGN_IN_RETURN_ROUTE}`,
      `${expoGoUrl}/--/${SIGN_IN_RETURN_ROUTE}`,
    ],
    serveApp: createProxyMiddleware({ target: metroUrl, ws: true }),
  });
  await waitForMetro(metro, metroUrl);
  await buildWebBundle(metroUrl);

  console.log(`\nOpen ${backend.url}\n`);
  if (values.lan) console.log(`In Expo Go, open ${expoGoUrl}\n`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(metro, 'exit')]);
  await backend.stop();
}

runDevelopment().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
