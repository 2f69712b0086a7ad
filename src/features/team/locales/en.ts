export const teamEn = {} as const;
