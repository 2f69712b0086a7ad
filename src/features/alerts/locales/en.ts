export const alertsEn = {
  unread: 'New',
  unreadCount: '{{count}} unread',
  noneUnread: 'Nothing unread',
  localTimes: 'Times are local to each location.',
  markAllRead: 'Mark all as read',
  filtered: 'Some kinds of alert are switched off.',
  changeFilter: 'Change',
  empty: 'No alerts',
  emptyHint:
    'When a rule fires, a device does not respond or a controller goes offline, you see it here.',
  titles: {
    ruleFired: 'Rule “{{name}}” fired',
    writeFailed: '“{{name}}” did not respond',
    controllerOffline: '“{{name}}” went offline',
  },
} as const;
