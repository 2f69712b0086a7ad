export const schedulesEn = {} as const;
