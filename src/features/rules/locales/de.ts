import type { Translation } from '@/lib/i18n/translation';

import type { rulesEn } from './en';

export const rulesDe: Translation<typeof rulesEn> = {
  add: 'Neue Regel',
  save: 'Regel speichern',
  enable: '{{name}} aktivieren',
  deleteMessage:
    'Läuft die Regel gerade, endet ihre Wirkung auf die Geräte sofort. Das Löschen lässt sich nicht rückgängig machen.',
  moreOptions: 'Mehr Optionen',
  fewerOptions: 'Weniger Optionen',
  askAdmin: 'Bitten Sie einen Admin, einen hinzuzufügen.',
  controllerHint:
    'Eine Regel läuft auf dem Controller, auch wenn diese App geschlossen ist. Was sie überwacht und was sie schaltet, muss am selben Controller hängen.',
  controllerMismatch:
    '„{{name}}“ und „{{otherName}}“ hängen an verschiedenen Controllern. Was eine Regel überwacht und was sie schaltet, muss am selben Controller hängen.',
  limitHint: 'Senkt nur höhere Stufen ab und schaltet nichts ein.',
  intervalHint: 'Ab Mitternacht gezählt',
  offsetError: 'Geben Sie eine ganze Zahl bis {{max}} ein.',
  delayHint: 'So lange muss der Grenzwert verletzt sein, bevor die Regel auslöst.',
  noDurationHint: 'Ohne Dauer gilt der Zustand bis zum nächsten Schalten.',
  rearm: {
    gt: 'Kann erneut auslösen, sobald der Wert wieder auf {{value}} gefallen ist.',
    lt: 'Kann erneut auslösen, sobald der Wert wieder auf {{value}} gestiegen ist.',
  },
  empty: {
    title: 'Noch keine Regeln',
    message:
      'Eine Regel reagiert auf die Luft, die Leistung, einen Eingang oder die Uhrzeit und startet zum Beispiel bei hohem CO₂-Wert einen Lüfter.',
  },
  status: {
    running: 'Läuft bis {{endTime}} · ausgelöst {{firedTime}}',
    lastFired: 'Zuletzt ausgelöst {{firedTime}}',
    sync: { pending: 'Noch nicht übertragen', error: 'Übertragung fehlgeschlagen' },
    neverFired: 'Noch nie ausgelöst',
  },
  order: {
    hint: 'Die obere Regel hat Vorrang',
    change: 'Reihenfolge ändern',
    finish: 'Sortieren beenden',
    moveUp: '{{name}} nach oben',
    moveDown: '{{name}} nach unten',
  },
  clauses: { when: 'Wenn', on: 'Am', then: 'Dann', for: 'Für' },
  fields: {
    kind: 'Ereignis',
    metric: 'Messwert',
    comparator: 'Richtung',
    threshold: 'Grenzwert',
    inputValue: 'Wechsel',
    timeOfDay: 'Uhrzeit',
    intervalMin: 'Abstand',
    offsetDirection: 'Versatz',
    offsetMin: 'Versatz um',
    durationMin: 'Dauer',
    activeHours: 'Gilt',
    repeatWhileTrue: 'Verlängern, solange es zutrifft',
    deadBand: 'Hysterese',
    delayMin: 'Verzögerung',
  },
  kinds: {
    sensor: {
      label: 'Sensor',
      description: 'Luftwert über oder unter einem Grenzwert',
      choose: 'Sensor wählen',
      missing: 'Dieser Standort hat noch keinen Luftsensor.',
      add: 'Sensor hinzufügen',
    },
    meter: {
      label: 'Zähler',
      description: 'Leistung über oder unter einem Grenzwert',
      choose: 'Zähler wählen',
      missing: 'Dieser Standort hat noch keinen Zähler.',
      add: 'Zähler hinzufügen',
    },
    input: {
      label: 'Eingang',
      description: 'Bewegung, Tür oder anderes Signal',
      choose: 'Eingang wählen',
      missing:
        'Dieser Standort hat noch keinen Eingang, etwa einen Bewegungsmelder oder Türkontakt.',
      add: 'Eingang hinzufügen',
    },
    timer: { label: 'Timer', description: 'Uhrzeit, Sonnenstand oder Öffnungszeiten' },
  },
  comparators: { gt: 'steigt über', lt: 'fällt unter' },
  inputChanges: { on: 'geht an', off: 'geht aus' },
  timerModes: {
    timeOfDay: 'zu fester Uhrzeit',
    interval: 'wiederholt alle',
    sunrise: 'bei Sonnenaufgang',
    sunset: 'bei Sonnenuntergang',
    opening: 'bei Öffnung',
    closing: 'bei Schließung',
  },
  offsetDirections: { at: 'genau', before: 'früher um', after: 'später um' },
  actions: {
    on: 'einschalten',
    off: 'ausschalten',
    setLevel: 'stellen auf',
    limit: 'begrenzen auf',
  },
  activeHours: { always: 'jederzeit', open: 'wenn geöffnet', closed: 'wenn geschlossen' },
  view: {
    delay: 'mindestens {{duration}} lang',
    noDuration: 'Bis zur nächsten Änderung',
    repeats: 'wird verlängert, solange es zutrifft',
  },
  starters: {
    hint: 'Wählen Sie eine Vorlage. Sie können alles daran ändern.',
    freshAir: {
      name: 'Frischluft',
      description: 'Einen Lüfter laufen lassen, solange der CO₂-Wert hoch ist',
    },
    peakGuard: {
      name: 'Spitzenlast begrenzen',
      description: 'Licht und Motoren drosseln, solange die Leistung über einem Grenzwert liegt',
    },
    motionLight: {
      name: 'Licht bei Bewegung',
      description: 'Licht anlassen, solange jemand da ist',
    },
    offAtClosing: {
      name: 'Aus bei Schließung',
      description: 'Geräte ausschalten, wenn der Standort schließt',
    },
    blank: { name: 'Ohne Vorlage', description: 'Ereignis und Aktion selbst wählen' },
  },
  tryOut: {
    title: 'Probelauf: letzte 7 Tage',
    fired_one: 'Hätte einmal ausgelöst',
    fired_other: 'Hätte {{count}}-mal ausgelöst',
    total: 'insgesamt {{duration}}',
    notFired: 'Hätte nicht ausgelöst',
    updating: 'Wird aktualisiert …',
    incomplete: 'Vervollständigen Sie die Regel',
    incompleteHint: 'Dann sehen Sie schon vor dem Speichern, wann diese Regel gelaufen wäre.',
    offline: 'Wieder verfügbar, sobald Sie online sind',
    noReadings: 'Aus den letzten 7 Tagen gibt es keine Messwerte für einen Probelauf.',
    noTimes: 'Dieser Timer hätte nicht ausgelöst. Prüfen Sie seine Tage und Zeiten.',
  },
  problems: {
    unknownSource: 'Was diese Regel überwacht, gibt es nicht mehr. Wählen Sie neu.',
    wrongSourceKind: '„{{sourceName}}“ passt nicht zu dieser Art von Ereignis. Wählen Sie neu.',
    staleRuleOrder:
      'Inzwischen hat jemand eine Regel hinzugefügt oder gelöscht. Versuchen Sie es erneut.',
    tooManyRules: 'Ein Standort kann höchstens {{limit}} Regeln haben. Löschen Sie zuerst eine.',
  },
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
