export const rulesEn = {
  summary: {
    sensor: { gt: '{{metric}} above {{value}}', lt: '{{metric}} below {{value}}' },
    meter: { gt: 'Above {{value}}', lt: 'Below {{value}}' },
    input: 'Input',
    inputOn: '{{name}} goes on',
    inputOff: '{{name}} goes off',
    timeOfDay: 'At {{time}}',
    interval: 'Every {{duration}}',
    at: {
      sunrise: 'At sunrise',
      sunset: 'At sunset',
      opening: 'At opening',
      closing: 'At closing',
    },
    before: '{{duration}} before {{moment}}',
    after: '{{duration}} after {{moment}}',
    moments: { sunrise: 'sunrise', sunset: 'sunset', opening: 'opening', closing: 'closing' },
  },
} as const;
