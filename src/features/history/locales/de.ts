import type { Translation } from '@/lib/i18n/translation';

import type { historyEn } from './en';

export const historyDe: Translation<typeof historyEn> = {
  period: 'Zeitraum',
  periods: { day: 'Tag', week: 'Woche', month: 'Monat', year: 'Jahr' },
  currentPeriods: { day: 'Heute', week: 'Diese Woche', month: 'Dieser Monat', year: 'Dieses Jahr' },
  previousPeriod: 'Vorheriger Zeitraum',
  nextPeriod: 'Nächster Zeitraum',
  quantity: 'Messgröße',
  means: {
    day: '15-Minuten-Mittel',
    week: 'Stundenmittel',
    month: 'Stundenmittel',
    year: 'Tagesmittel',
  },
  coverage: 'Messabdeckung',
  coverageNote: '{{coverage}} der Zeit gemessen',
  whileOpen: 'In der Öffnungszeit',
  whileClosed: 'In der Schließzeit',
  energy: {
    title: 'Verbrauch',
    usedKwh: 'Verbraucht',
    measuredKwh: 'Gemessen',
    estimatedKwh: 'Geschätzt',
    exportKwh: 'Eingespeist',
    peakKw: '15-Min.-Spitze',
  },
  onTime: {
    title: 'Einschaltdauer',
    total: 'Insgesamt',
    utilization: 'Auslastung',
    minutes: 'Minuten',
    hours: 'Stunden',
  },
  electrical: {
    title: 'Elektrische Werte',
    history: 'Verlauf',
    phase: 'Phase',
    voltage: 'Spannung',
    current: 'Strom',
    kW: 'Leistung',
    byPhase: '{{quantity}} je Phase',
    noPhases: 'Dieser Zähler meldet keine Werte je Phase.',
  },
};
