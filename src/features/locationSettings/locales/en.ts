export const locationSettingsEn = {} as const;
