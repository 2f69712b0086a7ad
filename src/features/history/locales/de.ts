import type { Translation } from '@/lib/i18n/translation';

import type { historyEn } from './en';

export const historyDe: Translation<typeof historyEn> = {};
