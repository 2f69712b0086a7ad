import { accountEndpoints, authEndpoints, membershipEndpoints } from './accounts/endpoints';
import { alertEndpoints } from './alerts/endpoints';
import { billEndpoints } from './bills/endpoints';
import { commandEndpoints } from './commands/endpoints';
import { controllerEndpoints } from './controllers/endpoints';
import { deviceEndpoints } from './devices/endpoints';
import { energyMixEndpoints } from './energyMix/endpoints';
import { partnerPackEndpoints } from './exports/endpoints';
import { groupEndpoints } from './groups/endpoints';
import { historyEndpoints } from './history/endpoints';
import { inputEndpoints } from './inputs/endpoints';
import { liveEndpoints } from './live/endpoints';
import { locationEndpoints } from './locations/endpoints';
import { protocolEndpoints } from './protocol/endpoints';
import { reportEndpoints, savedReportEndpoints } from './reports/endpoints';
import { ruleEndpoints } from './rules/endpoints';
import { scheduleEndpoints } from './schedules/endpoints';
import { sensorEndpoints } from './sensors/endpoints';
import { socialEndpoints } from './social/endpoints';

/** Every call of the HTTP API. */
export const api = {
  account: accountEndpoints,
  alerts: alertEndpoints,
  auth: authEndpoints,
  bills: billEndpoints,
  commands: commandEndpoints,
  controllers: controllerEndpoints,
  devices: deviceEndpoints,
  energyMix: energyMixEndpoints,
  groups: groupEndpoints,
  history: historyEndpoints,
  inputs: inputEndpoints,
  live: liveEndpoints,
  locations: locationEndpoints,
  memberships: membershipEndpoints,
  partnerPack: partnerPackEndpoints,
  protocol: protocolEndpoints,
  reports: reportEndpoints,
  rules: ruleEndpoints,
  savedReports: savedReportEndpoints,
  schedules: scheduleEndpoints,
  sensors: sensorEndpoints,
  social: socialEndpoints,
} as const;
