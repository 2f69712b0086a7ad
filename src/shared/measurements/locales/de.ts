import type { Translation } from '@/lib/i18n/translation';

import type { measurementsEn } from './en';

export const measurementsDe: Translation<typeof measurementsEn> = {
  metrics: {
    kW: 'Leistung',
    kWh: 'Energie',
    kWhExport: 'Eingespeiste Energie',
    voltageL1: 'Spannung L1',
    voltageL2: 'Spannung L2',
    voltageL3: 'Spannung L3',
    currentL1: 'Strom L1',
    currentL2: 'Strom L2',
    currentL3: 'Strom L3',
    kWL1: 'Leistung L1',
    kWL2: 'Leistung L2',
    kWL3: 'Leistung L3',
    powerFactor: 'Leistungsfaktor',
    frequencyHz: 'Frequenz',
    co2: 'CO₂',
    temp: 'Temperatur',
    rh: 'Luftfeuchte',
    pm25: 'PM2,5',
    tvoc: 'TVOC',
    state: 'Zustand',
    level: 'Stufe',
  },
  bands: { good: 'Gut', moderate: 'Mäßig', poor: 'Schlecht' },
  standards: {
    default: 'Watthall-Standard',
    WELL: 'WELL v2',
    EPA: 'US EPA',
    ASHRAE62_1: 'ASHRAE 62.1',
    ASHRAE55: 'ASHRAE 55',
    GBT: 'GB/T 18883',
    TASC: 'T/ASC 02',
    EN16798: 'EN 16798-1',
  },
  origins: { standard: 'Grenzwert der Norm', convention: 'Festlegung von Watthall' },
  windows: {
    quarter: '15-Minuten-Mittel',
    hour: 'Stundenmittel',
    day: 'Mittel der täglichen Öffnungszeit',
  },
  notes: {
    ashrae55Comfort:
      'Temperatur und Luftfeuchte werden nach dem Komfortbereich von ASHRAE 55 bewertet.',
    outdoorAqi: 'Die PM2,5-Grenzwerte stammen aus dem Index für Außenluft von 2024.',
    ventilationControlValue:
      'Der CO₂-Grenzwert ist ein Regelwert für die Bürolüftung. Die Norm setzt keinen Gesundheitsgrenzwert.',
    confirmedFor2002Edition: 'Der TVOC-Grenzwert ist nur für die Ausgabe von 2002 bestätigt.',
    categoriesIIAndIII: 'Bei CO₂ entspricht „gut“ der Kategorie II und „mäßig“ der Kategorie III.',
    who2005: 'Die PM2,5-Grenzwerte sind die Werte der WHO von 2005.',
  },
  updated: 'Aktualisiert {{age}}',
  notLive: 'Nicht aktuell · letzter Wert {{time}}',
  standard: 'Norm',
  ratedAgainst: 'Bewertet nach {{standard}}',
  notRated: 'Von dieser Norm nicht bewertet',
  aboveOutdoor: 'Die CO₂-Grenzwerte enthalten den Außenwert dieses Standorts von {{value}}.',
  provisional: 'Vorläufig',
  provisionalHint:
    'Diese Grenzwerte sind vorläufig: Keine Quelle bestätigt die Zahlen dieser Norm.',
};
