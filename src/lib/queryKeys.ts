function defineQueryKeys(feature: string) {
  return {
    /** The prefix of every key of the feature, for invalidation. */
    all: [feature] as const,
    list: (...scope: unknown[]) => [feature, 'list', ...scope] as const,
    detail: (id: string, ...scope: unknown[]) => [feature, 'detail', id, ...scope] as const,
  };
}

export const queryKeys = {
  account: defineQueryKeys('account'),
  alerts: defineQueryKeys('alerts'),
  bills: defineQueryKeys('bills'),
  controllers: defineQueryKeys('controllers'),
  devices: defineQueryKeys('devices'),
  energyMix: defineQueryKeys('energyMix'),
  groups: defineQueryKeys('groups'),
  live: defineQueryKeys('live'),
  locations: defineQueryKeys('locations'),
  memberships: defineQueryKeys('memberships'),
  readings: defineQueryKeys('readings'),
  reports: defineQueryKeys('reports'),
  rules: defineQueryKeys('rules'),
  savedReports: defineQueryKeys('savedReports'),
  schedules: defineQueryKeys('schedules'),
  social: defineQueryKeys('social'),
  usages: defineQueryKeys('usages'),
} as const;
