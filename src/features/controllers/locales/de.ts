import type { Translation } from '@/lib/i18n/translation';

import type { controllersEn } from './en';

export const controllersDe: Translation<typeof controllersEn> = {
  title: 'Controller',
  add: 'Controller hinzufügen',
  rename: 'Controller umbenennen',
  delete: 'Controller löschen',
  deleteMessage:
    'Der Schlüssel des Controllers wird sofort ungültig. Das lässt sich nicht rückgängig machen.',
  servedLocations: 'Angebundene Standorte',
  empty: {
    title: 'Hier gibt es noch keinen Controller',
    message:
      'Ein Controller ist ein kleiner Linux-Rechner, der die Hardware im Gebäude steuert und Zeitpläne und Regeln ausführt. Standorte in einem Gebäude können sich einen teilen: Wählen Sie ihn beim Hinzufügen eines Geräts.',
    askAdmin: 'Ein Admin kann den kleinen Rechner hinzufügen, der die Hardware im Gebäude steuert.',
  },
  status: {
    online: 'Online',
    offline: 'Offline',
    neverConnected: 'Ausstehend',
    unknown: 'Unbekannt',
  },
  syncStatus: {
    synced: 'Einstellungen aktuell',
    pending: 'Änderungen noch nicht übertragen',
    error: 'Änderungen abgelehnt',
  },
  hints: {
    neverConnected:
      'Der Controller erscheint wenige Sekunden nach dem Start mit Seriennummer und Schlüssel als online. Bei verlorenem Schlüssel erzeugt „Controller ersetzen“ einen neuen.',
    offline:
      'Prüfen Sie Strom und Netzwerk. Solange er Strom hat, laufen Zeitpläne und Regeln weiter, und Messwerte bleiben gespeichert.',
  },
  form: {
    addHint: 'Den Schlüssel erhalten Sie im nächsten Schritt.',
    serial: 'Seriennummer',
    serialHint: 'Die Aufschrift des Rechners oder eine eigene Kennung wie WH-0001.',
    name: 'Name',
    optionalName: 'Name (optional)',
    nameHint: 'Zum Beispiel der Einbauort.',
  },
  key: {
    title: 'Rechner verbinden',
    instructions:
      'Speichern Sie diese Einstellungen auf dem Rechner als {{path}} und starten Sie dann den Dienst watthall-controller.',
    shownOnce:
      'Der Schlüssel wird nur dieses eine Mal angezeigt. Sichern Sie ihn, bevor Sie diese Seite verlassen.',
    copySettings: 'Einstellungen kopieren',
    copyKey: 'Schlüssel kopieren',
    copied: 'Kopiert',
    copyFailed: 'Das Kopieren ist fehlgeschlagen. Markieren und kopieren Sie den Text von Hand.',
    hide: 'Schlüssel ausblenden',
    savedQuestion: 'Haben Sie den Schlüssel gesichert?',
    savedHint: 'Er lässt sich nicht noch einmal anzeigen.',
    saved: 'Ja, gesichert',
    notSaved: 'Noch nicht',
  },
  replace: {
    title: 'Controller ersetzen',
    message:
      'Der neue Rechner erhält einen neuen Schlüssel und übernimmt alle Komponenten, Zeitpläne und Regeln. Der Verlauf bleibt erhalten.',
    warning:
      'Der alte Schlüssel wird sofort ungültig; gehaltene Zustände und nicht gesendete Messwerte des alten Rechners gehen verloren. Schalten Sie den alten Rechner aus, sonst führt er seine Zeitpläne und Regeln weiter aus.',
    serial: 'Seriennummer des neuen Rechners',
    serialHint: 'Für einen neuen Schlüssel auf demselben Rechner geben Sie {{serial}} ein.',
    submit: 'Ersetzen',
  },
  operations: {
    restartTitle: '„{{name}}“ neu starten?',
    restartMessage:
      'Befehle verzögern sich um einige Sekunden. Die Geräte bleiben, wie sie sind; gehaltene Zustände und laufende Regeln gelten weiter.',
    restart: {
      action: 'Neu starten',
      pending: 'Der Controller startet neu …',
      completed: 'Neustart abgeschlossen · {{time}}',
      timedOut:
        'Der Controller hat den Neustart nicht bestätigt ({{time}}). Prüfen Sie Strom und Netzwerk.',
    },
    sync: {
      action: 'Alles abgleichen',
      pending: 'Alle Einstellungen werden gesendet und alle Komponenten gelesen …',
      completed: 'Abgleich abgeschlossen · {{time}}',
      timedOut:
        'Der Controller hat den Abgleich nicht bestätigt ({{time}}). Prüfen Sie Strom und Netzwerk.',
    },
  },
  discovery: {
    title_one: '{{count}} neue Komponente gefunden',
    title_other: '{{count}} neue Komponenten gefunden',
    review: 'Prüfen und hinzufügen',
    loadFailed: 'Die neu gefundenen Komponenten konnten nicht geladen werden.',
  },
  health: {
    reportedAt: 'Stand {{time}}',
    reachable: 'Erreichbar',
    ofTotal: 'von {{total}}',
    unreachable_one: '{{count}} antwortet nicht',
    unreachable_other: '{{count}} antworten nicht',
    allReachable: 'Keine Ausfälle',
    backlog: 'Warteschlange',
    messages_one: 'Nachricht',
    messages_other: 'Nachrichten',
    backlogWaiting: 'Noch zu senden',
    backlogEmpty: 'Alles ist gesendet',
    clockDrift: 'Uhrabweichung',
    clock: {
      accurate: 'Die Uhr geht richtig',
      ahead: 'Geht vor; es gilt die Serverzeit',
      behind: 'Geht nach; es gilt die Serverzeit',
    },
  },
  faults: {
    title: 'Störungen',
    configError:
      'Er hat die letzten Änderungen abgelehnt und nutzt weiter die vorherigen Einstellungen. Aktualisieren Sie seine Software und gleichen Sie dann alles ab.',
    diskFull:
      'Sein Speicher ist voll. Die Steuerung läuft weiter, aber Messwerte können verloren gehen. Schaffen Sie Platz auf dem Rechner.',
    bufferFull:
      'Sein Puffer ist voll, daher wurden die ältesten nicht gesendeten Messwerte verworfen. Prüfen Sie das Netzwerk.',
    driver: 'Alle Komponenten an {{driver}}',
    channel: 'Kanal {{channel}}',
    namedChannel: '{{name}} (Kanal {{channel}})',
    detail: 'Technisches Detail: {{message}}',
    codes: {
      brokerUnavailable:
        'Der Controller erreicht seinen MQTT-Broker nicht. Prüfen Sie, ob der Broker läuft und ob Adresse und Passwort stimmen.',
      bridgeOffline: 'Zigbee2MQTT läuft nicht. Prüfen Sie den Dienst und seinen Zigbee-Adapter.',
      unknownDevice:
        'Zigbee2MQTT kennt kein Gerät mit diesem Namen. Korrigieren Sie den Namen oder lernen Sie das Gerät neu an.',
      typeMismatch:
        'Die Hardware passt nicht zu diesem Typ. Prüfen Sie den Typ und bei Mehrfachaktoren den Schaltkreis.',
      levelUnsupported: 'Die Hardware hat keine Stufen. Ändern Sie den Typ in Leuchte oder Relais.',
      noResponse: 'Das Gerät antwortet nicht. Prüfen Sie Stromversorgung, Verkabelung und Adresse.',
      readRejected:
        'Das Gerät lässt sich nicht auslesen. Vergleichen Sie die Registerbelegung mit dem Handbuch.',
      writeRejected:
        'Das Gerät lässt sich nicht schalten. Vergleichen Sie die Registerbelegung mit dem Handbuch.',
      other: 'Der Controller meldet eine Störung.',
    },
  },
  rejections: {
    title: 'Abgelehnte Messwerte',
    hint: 'Diese Werte erscheinen in keinem Diagramm oder Bericht.',
    lastAt: 'zuletzt {{time}}',
    reasons: {
      malformed: 'Unlesbare Nachricht',
      wrongSerial: 'Der Rechner nutzt eine andere Seriennummer',
      unknownChannel: 'Keine Komponente auf diesem Kanal',
      impossibleValue: 'Unmöglicher Wert',
      tooOld: 'Zeitstempel zu weit in der Vergangenheit',
      inFuture: 'Zeitstempel in der Zukunft',
    },
  },
  units: {
    title: 'Geräteeinstellungen',
    total_one: '{{count}} Komponente',
    total_other: '{{count}} Komponenten',
    empty:
      'In Zigbee2MQTT angelernte Komponenten werden gefunden, sobald der Controller online ist. Modbus-Komponenten fügt ein Admin einzeln hinzu.',
  },
  problems: {
    serialInUse: 'Ein anderer Controller hat schon die Seriennummer {{serial}}.',
    controllerInUse:
      'Dieser Controller hat noch Komponenten ({{unitCount}}). Löschen Sie diese zuerst oder wählen Sie für einen neuen Rechner „Controller ersetzen“.',
    unknownController: 'Diesen Controller gibt es nicht mehr. Wählen Sie einen anderen.',
  },
};
