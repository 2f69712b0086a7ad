import type { Translation } from '@/lib/i18n/translation';

import type { settingsEn } from './en';

export const settingsDe: Translation<typeof settingsEn> = {};
