import type { Translation } from '@/lib/i18n/translation';

import type { devicesEn } from './en';

export const devicesDe: Translation<typeof devicesEn> = {};
