export const rulesEn = {} as const;
