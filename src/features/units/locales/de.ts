import type { Translation } from '@/lib/i18n/translation';

import type { unitsEn } from './en';

export const unitsDe: Translation<typeof unitsEn> = {
  kinds: { sensor: 'Sensor', input: 'Eingang' },
  add: { device: 'Gerät hinzufügen', sensor: 'Sensor hinzufügen', input: 'Eingang hinzufügen' },
  edit: { device: 'Gerät bearbeiten', sensor: 'Sensor bearbeiten', input: 'Eingang bearbeiten' },
  delete: { device: 'Gerät löschen', sensor: 'Sensor löschen', input: 'Eingang löschen' },
  added: '„{{name}}“ wurde hinzugefügt',
  addAnother: 'Nach dem Speichern weitere hinzufügen',
  setup: {
    title: 'Einrichtung',
    countedMeter: 'Zähler · zählt zur Summe des Standorts',
    subMeter: 'Unterzähler · nicht in der Summe des Standorts',
  },
  noController: {
    title: 'Zuerst einen Controller hinzufügen',
    message:
      'Geräte, Sensoren und Eingänge werden über einen Controller angebunden, den kleinen Rechner im Gebäude.',
  },
  fields: {
    name: 'Name',
    type: 'Typ',
    controller: 'Controller',
    channel: 'Kanal',
    channelHint: 'Vorschlag: der nächste freie Kanal.',
    fixedChannel: 'Kanal {{channel}} von {{controllerName}}. Das lässt sich nicht ändern.',
    connection: 'Anbindung',
    noConnectionHint: 'Sie können die Hardware auch später zuordnen.',
  },
  drivers: { none: 'Keine', zigbee2mqtt: 'Zigbee2MQTT', modbus: 'Modbus TCP' },
  meter: {
    counts: 'Zählt dieser Zähler zur Summe des Standorts?',
    countsHint: 'Wählen Sie „Nein“, wenn ein anderer Zähler diese Leistung schon misst.',
    yes: 'Ja, zählt mit',
    no: 'Nein, Unterzähler',
    maxKw: 'Höchstmögliche Leistung',
    maxKwHint: 'Ein größerer Sprung des Zählerstands zählt nicht als Verbrauch.',
  },
  zigbee: {
    discovered: 'Vom Controller gefunden',
    name: 'Gerätename (Friendly Name)',
    nameHint: 'Genau wie in Zigbee2MQTT.',
    endpoint: 'Schaltkreis (optional)',
    endpointHint: 'Bei Mehrfachaktoren: left, l1 …',
  },
  modbus: {
    host: 'Host',
    hostHint: 'IP-Adresse oder Name des Geräts oder seines Gateways.',
    port: 'Port',
    unitId: 'Unit-ID',
    profile: 'Zählermodell',
    profiles: { sdm630: 'Eastron SDM630', registerMap: 'Anderer Zähler' },
    summary: '{{host}}:{{port}} · Unit {{unitId}}',
  },
  registers: {
    title: 'Registerbelegung',
    hint: 'Prüfen Sie jede Angabe im Handbuch des Herstellers. Adressen beginnen bei 0: 40001 im Handbuch ist Holding-Register 0.',
    row: 'Register {{number}}',
    add: 'Register hinzufügen',
    metric: 'Inhalt',
    table: 'Tabelle',
    tables: {
      coil: 'Coil',
      discreteInput: 'Discrete Input',
      holdingRegister: 'Holding-Register',
      inputRegister: 'Input-Register',
    },
    tableHints: {
      coil: 'Funktion 01 · lesen und schreiben',
      discreteInput: 'Funktion 02 · nur lesen',
      holdingRegister: 'Funktion 03 · lesen und schreiben',
      inputRegister: 'Funktion 04 · nur lesen',
    },
    address: 'Adresse',
    wordHint: '52 oder 0x34',
    invalidWord: 'Geben Sie eine ganze Zahl wie 52 oder 0x34 ein.',
    dataType: 'Datentyp',
    scale: 'Faktor',
    scaleHint: 'Rohwert {{rawValue}} = {{value}}',
    onValue: 'Wert für Ein',
    offValue: 'Wert für Aus',
    lowWordFirst: 'Niederwertiges Wort zuerst',
  },
  discovery: {
    found_one: 'Der Controller hat {{count}} neue Komponente gefunden',
    found_other: 'Der Controller hat {{count}} neue Komponenten gefunden',
    addMany: 'Mehrere hinzufügen',
  },
  commissioning: {
    title: 'Komponenten hinzufügen',
    subtitle: '{{selectedCount}} von {{totalCount}} für {{locationName}} ausgewählt',
    selectNone: 'Keine auswählen',
    metersCount: 'Zählen die {{count}} noch offenen Zähler zur Summe des Standorts?',
    metersHint:
      'Antworten Sie hier für alle oder unten einzeln. Messsteckdosen sind meist Unterzähler.',
    onlyInvalid: 'Sie sehen nur die Komponenten, die korrigiert werden müssen.',
    showAll: 'Alle anzeigen',
    submit_one: '{{count}} hinzufügen',
    submit_other: '{{count}} hinzufügen',
    added_one: '{{count}} Komponente wurde hinzugefügt',
    added_other: '{{count}} Komponenten wurden hinzugefügt',
  },
  problems: {
    channelInUse:
      'Kanal {{channel}} ist von „{{unitName}}“ belegt. Wählen Sie einen anderen; auch Kanäle gelöschter Komponenten bleiben belegt.',
    connectionInUse:
      '„{{unitName}}“ hat bereits diese Anbindung. Prüfen Sie den Zigbee-Namen oder Host und Unit-ID.',
    duplicateChannel: 'Schon für „{{unitName}}“ gewählt.',
    channelFixed:
      'Controller und Kanal lassen sich nicht ändern. Fügen Sie stattdessen eine neue Komponente hinzu.',
    meterTypeFixed:
      'Ein Zähler kann keinen anderen Typ erhalten und umgekehrt. Fügen Sie stattdessen ein neues Gerät hinzu.',
    meterProfileOnly: 'Das Profil SDM630 gilt nur für Zähler.',
    registerMissing:
      'Fügen Sie ein Register mit dem Inhalt „$t(measurements:metrics.{{metric}})“ hinzu.',
    metricNotSupported:
      'Dieser Typ hat keinen solchen Wert. Wählen Sie einen anderen oder entfernen Sie das Register.',
    duplicateRegister: 'Ein anderes Register hat schon diesen Inhalt.',
    registerTableRequired: 'Diese Tabelle kennt nur Ein und Aus. Wählen Sie eine Registertabelle.',
    readOnlyTable: 'Diese Tabelle ist nicht beschreibbar. Wählen Sie Coil oder Holding-Register.',
  },
};
