import type { Translation } from '@/lib/i18n/translation';

import type { alertsEn } from './en';

export const alertsDe: Translation<typeof alertsEn> = {};
