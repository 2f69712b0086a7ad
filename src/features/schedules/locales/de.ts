import type { Translation } from '@/lib/i18n/translation';

import type { schedulesEn } from './en';

export const schedulesDe: Translation<typeof schedulesEn> = {
  summary: { daily: 'Täglich' },
};
