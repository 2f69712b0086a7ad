import type { Translation } from '@/lib/i18n/translation';

import type { teamEn } from './en';

export const teamDe: Translation<typeof teamEn> = {};
