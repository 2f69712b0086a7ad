export const controllersEn = {} as const;
