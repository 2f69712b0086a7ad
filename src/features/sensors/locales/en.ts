export const sensorsEn = {
  kindLabel: 'Show',
  kinds: { sensor: 'Sensors', input: 'Inputs' },
  input: 'Input',
  history: 'History',
  channel: 'channel {{channel}}',
  firmware: 'firmware {{version}}',
  firmwareUnknown: 'firmware unknown',
  seen: 'seen {{time}}',
  neverSeen: 'never seen',
  sort: {
    label: 'Sort by',
    name: 'Name',
    lastSeen: 'Last seen',
    ascending: 'Ascending. Switch to descending',
    descending: 'Descending. Switch to ascending',
  },
  states: { on: 'On', off: 'Off', unknown: 'Unknown' },
  status: { unreachable: 'Not live', neverSeen: 'No reading yet', notConnected: 'Not connected' },
  hints: {
    unreachable:
      'Not live: the last reading is from {{time}}. Check its power supply and its link to the controller.',
    controllerOffline: 'Not live: its controller is offline. The last reading is from {{time}}.',
    neverSeen:
      'No reading has arrived yet. Check that it has power and that its controller is online.',
    notConnected: 'Not connected. An admin can edit it to say where its hardware is.',
  },
  air: {
    title: 'Indoor air quality',
    noReading: 'No reading',
    someConventions: '* Watthall’s convention; the other limits are the standard’s own.',
    allConventions: '* Watthall’s convention.',
    latestOnly: 'The gauges rate the latest reading; reports rate means over time.',
    threshold: 'Dashed line: good up to {{value}}',
  },
  empty: {
    sensor: {
      title: 'No sensors yet',
      message:
        'Sensors measure CO₂, temperature, humidity and particles for rules and the health report.',
    },
    input: {
      title: 'No inputs yet',
      message:
        'An input is an on/off signal that can start a rule, such as a motion sensor or a door contact.',
    },
    askAdmin: 'An admin can add one.',
  },
} as const;
