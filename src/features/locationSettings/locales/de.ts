import type { Translation } from '@/lib/i18n/translation';

import type { locationSettingsEn } from './en';

export const locationSettingsDe: Translation<typeof locationSettingsEn> = {};
