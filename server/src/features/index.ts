import type { Job } from '../lib/jobs';
import type { Route } from '../lib/routes';
import { accountRoutes } from './accounts/routes';
import { deleteExpiredCredentialsJob } from './signIn/jobs';
import { signInRoutes } from './signIn/routes';
import { teamRoutes } from './team/routes';

export const routes: Route[] = [
  // Express matches in this order, so the most frequent calls come first.
  ...accountRoutes,
  ...signInRoutes,
  ...teamRoutes,
];

export const jobs: Job[] = [
  // Each job holds one pooled connection for its lock while it runs.
  deleteExpiredCredentialsJob,
];
