import type { Translation } from '@/lib/i18n/translation';

import type { rulesEn } from './en';

export const rulesDe: Translation<typeof rulesEn> = {};
