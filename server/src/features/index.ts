import type { Job } from '../lib/jobs';
import type { Route } from '../lib/routes';
import { accountRoutes } from './accounts/routes';
import { deleteOldActivityJob } from './activity/jobs';
import { activityRoutes } from './activity/routes';
import { deleteOldAlertsJob, raiseOfflineAlertsJob } from './alerts/jobs';
import { alertRoutes } from './alerts/routes';
import { billRoutes } from './bills/routes';
import { commandRoutes } from './commands/routes';
import { controllerRoutes } from './controllers/routes';
import { energyMixRoutes } from './energyMix/routes';
import { deleteExpiredExportProgressJob } from './exports/progress';
import { exportRoutes } from './exports/routes';
import { groupRoutes } from './groups/routes';
import { rollUpHistoryJob } from './history/jobs';
import { historyRoutes } from './history/routes';
import { liveRoutes } from './live/routes';
import { purgeDeletedLocationsJob } from './locations/jobs';
import { locationRoutes } from './locations/routes';
import { protocolRoutes } from './protocol/routes';
import { reportRoutes } from './reports/routes';
import { ruleRoutes } from './rules/routes';
import { scheduleRoutes } from './schedules/routes';
import { deleteExpiredCredentialsJob } from './signIn/jobs';
import { signInRoutes } from './signIn/routes';
import { socialRoutes } from './social/routes';
import { teamRoutes } from './team/routes';
import { deleteOldRejectionsJob } from './telemetry/rejections';
import { telemetryRoutes } from './telemetry/routes';
import { unitRoutes } from './units/routes';

export const routes: Route[] = [
  // Express matches in this order, so the most frequent calls come first.
  ...telemetryRoutes,
  ...protocolRoutes,
  ...liveRoutes,
  ...commandRoutes,
  ...alertRoutes,
  ...locationRoutes,
  ...controllerRoutes,
  ...unitRoutes,
  ...activityRoutes,
  ...groupRoutes,
  ...scheduleRoutes,
  ...ruleRoutes,
  ...accountRoutes,
  ...signInRoutes,
  ...teamRoutes,
  ...historyRoutes,
  ...billRoutes,
  ...energyMixRoutes,
  ...socialRoutes,
  ...reportRoutes,
  ...exportRoutes,
];

export const jobs: Job[] = [
  deleteExpiredCredentialsJob,
  deleteOldActivityJob,
  deleteOldAlertsJob,
  purgeDeletedLocationsJob,
  raiseOfflineAlertsJob,
  deleteOldRejectionsJob,
  rollUpHistoryJob,
  deleteExpiredExportProgressJob,
];
