import type { Translation } from '@/lib/i18n/translation';

import type { controllersEn } from './en';

export const controllersDe: Translation<typeof controllersEn> = {};
