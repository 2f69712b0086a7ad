import type { Job } from '../lib/jobs';
import type { Route } from '../lib/routes';
import { accountRoutes } from './accounts/routes';
import { billRoutes } from './bills/routes';
import { energyMixRoutes } from './energyMix/routes';
import { rollUpHistoryJob } from './history/jobs';
import { historyRoutes } from './history/routes';
import { deleteExpiredCredentialsJob } from './signIn/jobs';
import { signInRoutes } from './signIn/routes';
import { socialRoutes } from './social/routes';
import { teamRoutes } from './team/routes';
import { deleteOldRejectionsJob } from './telemetry/rejections';
import { telemetryRoutes } from './telemetry/routes';

export const routes: Route[] = [
  // Express matches in this order, so the most frequent calls come first.
  ...telemetryRoutes,
  ...accountRoutes,
  ...signInRoutes,
  ...teamRoutes,
  ...historyRoutes,
  ...billRoutes,
  ...energyMixRoutes,
  ...socialRoutes,
];

export const jobs: Job[] = [
  // Each job holds one pooled connection for its lock while it runs.
  deleteExpiredCredentialsJob,
  deleteOldRejectionsJob,
  rollUpHistoryJob,
];
