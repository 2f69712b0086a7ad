import type { Job } from '../lib/jobs';
import type { Route } from '../lib/routes';
import { accountRoutes } from './accounts/routes';
import { energyMixRoutes } from './energyMix/routes';
import { deleteExpiredCredentialsJob } from './signIn/jobs';
import { signInRoutes } from './signIn/routes';
import { socialRoutes } from './social/routes';
import { teamRoutes } from './team/routes';

export const routes: Route[] = [
  // Express matches in this order, so the most frequent calls come first.
  ...accountRoutes,
  ...signInRoutes,
  ...teamRoutes,
  ...energyMixRoutes,
  ...socialRoutes,
];

export const jobs: Job[] = [
  // Each job holds one pooled connection for its lock while it runs.
  deleteExpiredCredentialsJob,
];
