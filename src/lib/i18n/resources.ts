import { accountsDe } from '@/features/accounts/locales/de';
import { accountsEn } from '@/features/accounts/locales/en';
import { alertsDe } from '@/features/alerts/locales/de';
import { alertsEn } from '@/features/alerts/locales/en';
import { automationDe } from '@/features/automation/locales/de';
import { automationEn } from '@/features/automation/locales/en';
import { billsDe } from '@/features/bills/locales/de';
import { billsEn } from '@/features/bills/locales/en';
import { commandsDe } from '@/features/commands/locales/de';
import { commandsEn } from '@/features/commands/locales/en';
import { controllersDe } from '@/features/controllers/locales/de';
import { controllersEn } from '@/features/controllers/locales/en';
import { devicesDe } from '@/features/devices/locales/de';
import { devicesEn } from '@/features/devices/locales/en';
import { energyMixDe } from '@/features/energyMix/locales/de';
import { energyMixEn } from '@/features/energyMix/locales/en';
import { exportsDe } from '@/features/exports/locales/de';
import { exportsEn } from '@/features/exports/locales/en';
import { groupsDe } from '@/features/groups/locales/de';
import { groupsEn } from '@/features/groups/locales/en';
import { historyDe } from '@/features/history/locales/de';
import { historyEn } from '@/features/history/locales/en';
import { liveDe } from '@/features/live/locales/de';
import { liveEn } from '@/features/live/locales/en';
import { locationsDe } from '@/features/locations/locales/de';
import { locationsEn } from '@/features/locations/locales/en';
import { locationSettingsDe } from '@/features/locationSettings/locales/de';
import { locationSettingsEn } from '@/features/locationSettings/locales/en';
import { overviewDe } from '@/features/overview/locales/de';
import { overviewEn } from '@/features/overview/locales/en';
import { reportsDe } from '@/features/reports/locales/de';
import { reportsEn } from '@/features/reports/locales/en';
import { rulesDe } from '@/features/rules/locales/de';
import { rulesEn } from '@/features/rules/locales/en';
import { schedulesDe } from '@/features/schedules/locales/de';
import { schedulesEn } from '@/features/schedules/locales/en';
import { sensorsDe } from '@/features/sensors/locales/de';
import { sensorsEn } from '@/features/sensors/locales/en';
import { settingsDe } from '@/features/settings/locales/de';
import { settingsEn } from '@/features/settings/locales/en';
import { socialDe } from '@/features/social/locales/de';
import { socialEn } from '@/features/social/locales/en';
import { teamDe } from '@/features/team/locales/de';
import { teamEn } from '@/features/team/locales/en';
import { unitsDe } from '@/features/units/locales/de';
import { unitsEn } from '@/features/units/locales/en';
import { chartsDe } from '@/shared/charts/locales/de';
import { chartsEn } from '@/shared/charts/locales/en';
import { commonDe } from '@/shared/locales/de';
import { commonEn } from '@/shared/locales/en';
import { measurementsDe } from '@/shared/measurements/locales/de';
import { measurementsEn } from '@/shared/measurements/locales/en';

/** One i18next namespace for each feature. */
export const namespaces = {
  common: { en: commonEn, de: commonDe },
  accounts: { en: accountsEn, de: accountsDe },
  alerts: { en: alertsEn, de: alertsDe },
  automation: { en: automationEn, de: automationDe },
  bills: { en: billsEn, de: billsDe },
  charts: { en: chartsEn, de: chartsDe },
  commands: { en: commandsEn, de: commandsDe },
  controllers: { en: controllersEn, de: controllersDe },
  devices: { en: devicesEn, de: devicesDe },
  energyMix: { en: energyMixEn, de: energyMixDe },
  exports: { en: exportsEn, de: exportsDe },
  groups: { en: groupsEn, de: groupsDe },
  history: { en: historyEn, de: historyDe },
  live: { en: liveEn, de: liveDe },
  locations: { en: locationsEn, de: locationsDe },
  locationSettings: { en: locationSettingsEn, de: locationSettingsDe },
  measurements: { en: measurementsEn, de: measurementsDe },
  overview: { en: overviewEn, de: overviewDe },
  reports: { en: reportsEn, de: reportsDe },
  rules: { en: rulesEn, de: rulesDe },
  schedules: { en: schedulesEn, de: schedulesDe },
  sensors: { en: sensorsEn, de: sensorsDe },
  settings: { en: settingsEn, de: settingsDe },
  social: { en: socialEn, de: socialDe },
  team: { en: teamEn, de: teamDe },
  units: { en: unitsEn, de: unitsDe },
} as const;
