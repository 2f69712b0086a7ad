import type { SocialUnit } from '@watthall/core/social/catalogue';

export const UNIT_SYMBOLS: Partial<Record<SocialUnit, string>> = {
  percent: '%',
  hours: 'h',
  tonnes: 't',
  cubicMetres: 'm³',
};
