export const liveEn = {
  badge: {
    none: 'No controller',
    unknown: 'Controller status unknown',
    online_one: 'Controller online',
    online_other: '{{count}} controllers online',
    offline_one: 'Controller offline',
    offline_other: '{{offlineCount}} of {{count}} controllers offline',
  },
  banner: {
    stale: 'Not up to date – showing values from {{time}}',
    offline:
      '“{{name}}” has been offline since {{time}}. Its devices cannot be switched from here.',
    severalOffline:
      '{{offlineCount}} controllers are offline. Their devices cannot be switched from here.',
    neverConnected: '“{{name}}” has not connected yet. Start it with its serial and key.',
  },
} as const;
