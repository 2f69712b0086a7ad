import type { Translation } from '@/lib/i18n/translation';

import type { reportsEn } from './en';

export const reportsDe: Translation<typeof reportsEn> = {};
