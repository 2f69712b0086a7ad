export const settingsEn = {
  subtitle: 'Yours alone, on every device you sign in on',
  version: 'Watthall {{version}}',
  account: { title: 'Account', signedIn: 'Signed in', role: 'Your role: {{role}}' },
  language: {
    title: 'Language and region',
    explanation: 'The region sets how numbers and dates look, in exports too.',
    language: 'Language',
    locale: 'Region',
    followDevice: 'Same as this device',
    sample: 'Example: {{sample}}',
  },
  timeout: {
    title: 'Security',
    explanation: 'You are signed out when the app has been in the background for longer than this.',
    label: 'Background timeout',
    unit: 'minutes',
    range: 'From 5 to 240 minutes.',
  },
  alerts: {
    explanation: 'Choose what appears in your alerts.',
    kinds: {
      ruleFired: 'A rule fires',
      writeFailed: 'A device does not respond',
      controllerOffline: 'A controller goes offline',
    },
  },
} as const;
