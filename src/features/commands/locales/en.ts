export const commandsEn = {
  outputs: { on: 'On', off: 'Off', level: 'Level {{level}}', limited: 'Limited to {{level}}' },
  actions: {
    on: 'switch on',
    off: 'switch off',
    level: 'set to {{level}}',
    limited: 'limit to {{level}}',
  },
  buttons: {
    device: { on: 'Switch on', off: 'Switch off' },
    group: { on: 'All on', off: 'All off' },
  },
  unknown: 'Unknown',
  levelLabel: 'Level of {{name}}',
  waiting: {
    on: 'Waiting for the device · was on',
    off: 'Waiting for the device · was off',
    level: 'Waiting for the device · was {{level}}',
    unknown: 'Waiting for the device',
  },
  noResponse_one: 'Device did not respond',
  noResponse_other: '{{count}} devices did not respond',
  unconfirmed: 'Command not confirmed',
  unconfirmedHint: 'The connection was lost, so {{name}} may or may not have switched.',
  notLive: 'Not live · as of {{time}}',
  confirmedCount: '{{confirmedCount}} of {{total}} confirmed',
  noResponseFrom: 'Did not respond: {{names}}',
  hold: {
    label: 'Keep',
    none: 'Until next change',
    untilReleased: 'Until released',
    release: 'Release',
  },
  problems: {
    notSwitchable: '“{{deviceName}}” is a meter and cannot be switched.',
    levelNotSupported: 'This device can only be switched on and off.',
  },
} as const;
