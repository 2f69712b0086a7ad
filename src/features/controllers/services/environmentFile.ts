export const ENVIRONMENT_FILE_PATH = '/etc/watthall/controller.env';

/** Quotes `value` by the rules of systemd's `EnvironmentFile`, unless it needs no quotes. */
function quoteValue(value: string): string {
  return /^[\w.:/-]+$/.test(value) ? value : `"${value.replace(/["\\`$]/g, '\\$&')}"`;
}

/** The controller's settings, for the installation that docs/controller.md describes. */
export function formatEnvironmentFile(serverUrl: string, serial: string, key: string): string {
  const settings = {
    SERVER_URL: serverUrl,
    CONTROLLER_SERIAL: serial,
    CONTROLLER_KEY: key,
    DATA_DIR: '/var/lib/watthall-controller',
    MQTT_URL: 'mqtt://127.0.0.1:1883',
  };
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${quoteValue(value)}`)
    .join('\n');
}
