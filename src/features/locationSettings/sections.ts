/** The values of `?selected=` on the settings tab. Other screens link to them. */
export const SETTINGS_SECTIONS = [
  'general',
  'hours',
  'closedDays',
  'energyMix',
  'bills',
  'social',
] as const;
export type SettingsSection = (typeof SETTINGS_SECTIONS)[number];
