export const alertsEn = {} as const;
