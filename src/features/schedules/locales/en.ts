export const schedulesEn = {
  summary: { daily: 'Daily' },
} as const;
