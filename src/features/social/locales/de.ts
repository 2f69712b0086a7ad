import type { Translation } from '@/lib/i18n/translation';

import type { socialEn } from './en';

export const socialDe: Translation<typeof socialEn> = {
  title: 'Sozialdaten',
  subtitle: 'Absolute Zahlen je Jahr. Die Anteile berechnet der Bericht „Soziales“.',
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  indicator: 'Kennzahl',
  editCategory: '{{category}} bearbeiten',
  blankHint: 'Lassen Sie unbekannte Werte leer. Ein leeres Feld zählt nicht als 0.',
  previousValue: 'Vorjahr: {{value}}',
  clearDate: 'Datum entfernen',
  categories: {
    diversity: 'Vielfalt',
    inclusion: 'Inklusion',
    accessibility: 'Barrierefreiheit',
    healthSafety: 'Arbeitsschutz',
    sustainability: 'Nachhaltigkeit',
    wellness: 'Wohlbefinden',
  },
  fields: {
    employees: 'Beschäftigte',
    women: 'Frauen',
    topManagers: 'Oberste Führungsebene',
    womenTopManagers: 'Frauen in der obersten Führung',
    agedUnder30: 'Unter 30 Jahre',
    aged30To50: '30 bis 50 Jahre',
    agedOver50: 'Über 50 Jahre',
    employeesWithDisabilities: 'Beschäftigte mit Behinderung',
    entitledToFamilyLeave: 'Mit Anspruch auf Familienzeit',
    discriminationIncidents: 'Diskriminierungsfälle',
    genderPayGapPct: 'Gender-Pay-Gap',
    entrances: 'Eingänge',
    stepFreeEntrances: 'Stufenlose Eingänge',
    toilets: 'Toiletten',
    accessibleToilets: 'Barrierefreie Toiletten',
    lastAccessAudit: 'Letzte Prüfung der Barrierefreiheit',
    hoursWorked: 'Arbeitsstunden',
    recordableInjuries: 'Meldepflichtige Unfälle',
    workRelatedDeaths: 'Arbeitsbedingte Todesfälle',
    wasteGeneratedTonnes: 'Abfallaufkommen',
    wasteDivertedTonnes: 'Verwerteter Abfall',
    waterWithdrawnM3: 'Wasserentnahme',
    surveyRespondents: 'Befragte',
    satisfiedWithComfort: 'Mit dem Komfort zufrieden',
    healthProgrammeAccess: 'Mit Zugang zur Gesundheitsvorsorge',
    trainingHours: 'Schulungsstunden',
  },
  custom: {
    add: 'Eigene Kennzahl hinzufügen',
    name: 'Name der Kennzahl',
    value: 'Wert',
    type: 'Art des Werts',
    types: { number: 'Zahl', text: 'Text' },
    hints: {
      number:
        'Gleichnamige Zahlen werden über Standorte summiert; geben Sie Prozentwerte daher als Text ein. Wird nur mit Wert gespeichert.',
      text: 'Wird für jeden Standort einzeln gezeigt. Wird nur mit Wert gespeichert.',
    },
  },
  problems: {
    ageGroupsAboveTotal:
      'Die Altersgruppen ergeben {{sum, number}}, es gibt aber {{total, number}} Beschäftigte.',
    categoryMismatch: 'Diese Kennzahl gehört zu einer anderen Kategorie.',
    duplicateIndicator: 'Eine andere Kennzahl dieses Jahres hat diesen Namen.',
    reservedIndicator: 'Diesen Namen verwendet der Bericht. Wählen Sie einen anderen.',
    subsetAboveTotal:
      'Darf „$t(social:fields.{{totalField}})“ ({{total, number}}) nicht übersteigen.',
  },
};
