export const devicesEn = {} as const;
