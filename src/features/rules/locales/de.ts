import type { Translation } from '@/lib/i18n/translation';

import type { rulesEn } from './en';

export const rulesDe: Translation<typeof rulesEn> = {
  summary: {
    sensor: { gt: '{{metric}} über {{value}}', lt: '{{metric}} unter {{value}}' },
    meter: { gt: 'Über {{value}}', lt: 'Unter {{value}}' },
    input: 'Eingang',
    inputOn: '{{name}} geht an',
    inputOff: '{{name}} geht aus',
    timeOfDay: 'Um {{time}}',
    interval: 'Alle {{duration}}',
    at: {
      sunrise: 'Bei Sonnenaufgang',
      sunset: 'Bei Sonnenuntergang',
      opening: 'Bei Öffnung',
      closing: 'Bei Schließung',
    },
    before: '{{duration}} vor {{moment}}',
    after: '{{duration}} nach {{moment}}',
    moments: {
      sunrise: 'Sonnenaufgang',
      sunset: 'Sonnenuntergang',
      opening: 'Öffnung',
      closing: 'Schließung',
    },
  },
};
