export const controllersEn = {
  title: 'Controllers',
  add: 'Add controller',
  rename: 'Rename controller',
  delete: 'Delete controller',
  deleteMessage: 'Its key stops working at once. This cannot be undone.',
  servedLocations: 'Locations it serves',
  empty: {
    title: 'No controller here yet',
    message:
      'A controller is a small Linux box that talks to the building’s hardware and runs its schedules and rules. Locations in one building can share one: choose it when you add a device.',
    askAdmin: 'An admin can add the small computer that talks to the building’s hardware.',
  },
  status: { online: 'Online', offline: 'Offline', neverConnected: 'Waiting', unknown: 'Unknown' },
  syncStatus: {
    synced: 'Settings up to date',
    pending: 'Changes not yet received',
    error: 'Changes refused',
  },
  hints: {
    neverConnected:
      'It shows as online a few seconds after it starts with its serial and key. If the key is lost, “Replace controller” issues a new one.',
    offline:
      'Check its power and network. While it has power, schedules and rules keep running, and readings wait on its disk.',
  },
  form: {
    addHint: 'You get its key in the next step.',
    serial: 'Serial',
    serialHint: 'The label on the box, or any code of your own, such as WH-0001.',
    name: 'Name',
    optionalName: 'Name (optional)',
    nameHint: 'For example where it is installed.',
  },
  key: {
    title: 'Connect the box',
    instructions:
      'Save these settings on the box as {{path}}, then start the watthall-controller service.',
    shownOnce: 'The key is shown only this once. Save it before you leave this screen.',
    copySettings: 'Copy settings',
    copyKey: 'Copy key',
    copied: 'Copied',
    copyFailed: 'Copying did not work. Select the text and copy it by hand.',
    hide: 'Hide key',
    savedQuestion: 'Have you saved the key?',
    savedHint: 'It cannot be shown again.',
    saved: 'Yes, it is saved',
    notSaved: 'Not yet',
  },
  replace: {
    title: 'Replace controller',
    message:
      'The new box gets a new key and takes over every unit, schedule and rule. The history stays.',
    warning:
      'The old key stops working at once, and holds and unsent readings on the old box are lost. Switch it off, or it keeps running its schedules and rules.',
    serial: 'Serial of the new box',
    serialHint: 'For a new key on the same box, enter {{serial}}.',
    submit: 'Replace',
  },
  operations: {
    restartTitle: 'Restart “{{name}}”?',
    restartMessage:
      'Commands wait for a few seconds. Devices stay as they are, and holds and running rules carry on.',
    restart: {
      action: 'Restart',
      pending: 'Restarting. Waiting for the controller …',
      completed: 'Restart completed · {{time}}',
      timedOut:
        'The controller did not confirm the restart ({{time}}). Check its power and network.',
    },
    sync: {
      action: 'Full sync',
      pending: 'Sending all settings and reading every unit …',
      completed: 'Full sync completed · {{time}}',
      timedOut:
        'The controller did not confirm the full sync ({{time}}). Check its power and network.',
    },
  },
  discovery: {
    title_one: '{{count}} new unit found',
    title_other: '{{count}} new units found',
    review: 'Review and add',
    loadFailed: 'The newly found units could not be loaded.',
  },
  health: {
    reportedAt: 'Last report: {{time}}',
    reachable: 'Units answering',
    ofTotal: 'of {{total}}',
    unreachable_one: '{{count}} does not answer',
    unreachable_other: '{{count}} do not answer',
    allReachable: 'None is missing',
    backlog: 'Backlog',
    messages_one: 'message',
    messages_other: 'messages',
    backlogWaiting: 'Waiting to be sent',
    backlogEmpty: 'Everything is sent',
    clockDrift: 'Clock drift',
    clock: {
      accurate: 'Its clock is right',
      ahead: 'Ahead; it goes by the server’s time',
      behind: 'Behind; it goes by the server’s time',
    },
  },
  faults: {
    title: 'Faults',
    configError:
      'It refused the latest changes and still runs the previous settings. Update its software, then run a full sync.',
    diskFull:
      'Its disk is full. Control goes on, but readings can be lost. Free some space on the box.',
    bufferFull:
      'Its buffer is full, so the oldest unsent readings were dropped. Check its network.',
    driver: 'All units on {{driver}}',
    channel: 'Channel {{channel}}',
    namedChannel: '{{name}} (channel {{channel}})',
    detail: 'Technical detail: {{message}}',
    codes: {
      brokerUnavailable:
        'The controller cannot reach its MQTT broker. Check that the broker is running, and its address and password.',
      bridgeOffline: 'Zigbee2MQTT is not running. Check the service and its Zigbee adapter.',
      unknownDevice:
        'Zigbee2MQTT knows no device of this name. Correct the name, or pair the device again.',
      typeMismatch:
        'The hardware does not fit this type. Check the type and, on a multi-gang unit, the gang.',
      levelUnsupported: 'The hardware has no levels. Change its type to light or relay.',
      noResponse: 'It does not respond. Check its power, wiring and address.',
      readRejected: 'It refuses to be read. Check the register map against its manual.',
      writeRejected: 'It cannot be switched. Check the register map against its manual.',
      other: 'The controller reports a fault.',
    },
  },
  rejections: {
    title: 'Rejected readings',
    hint: 'These are in no chart or report.',
    lastAt: 'last {{time}}',
    reasons: {
      malformed: 'Unreadable message',
      wrongSerial: 'The box uses another serial',
      unknownChannel: 'No unit on this channel',
      impossibleValue: 'Impossible value',
      tooOld: 'Dated too far in the past',
      inFuture: 'Dated in the future',
    },
  },
  units: {
    title: 'Device settings',
    total_one: '{{count}} unit',
    total_other: '{{count}} units',
    empty:
      'Units paired in Zigbee2MQTT are found once the controller is online. An admin adds Modbus units one by one.',
  },
  problems: {
    serialInUse: 'Another controller already has the serial {{serial}}.',
    controllerInUse:
      'This controller still has units ({{unitCount}}). Delete them first, or use “Replace controller” for a new box.',
    unknownController: 'This controller no longer exists. Choose another.',
  },
} as const;
