export type ZigbeeState = Record<string, unknown>;

export interface ZigbeeModelOptions {
  /** The gangs of a `multiGang` unit. */
  endpoints?: string[];
  /** The unit of an `airSensor`'s `voc`. */
  vocUnit?: 'µg/m³' | 'ppb';
}

export interface ZigbeeModel {
  model: string;
  description: string;
  batteryPowered: boolean;
  exposes: object[];
  initialState: ZigbeeState;
}

/** Zigbee2MQTT's `access` bit mask: 1 is published, 2 accepts `/set`, 4 accepts `/get`. */
const ACCESS = { published: 1, gettable: 5, all: 7 } as const;

function exposeNumeric(name: string, unit: string, access: number = ACCESS.published) {
  return { type: 'numeric', name, property: name, unit, access };
}

function exposeBinary(name: string, valueOn: boolean) {
  const access = ACCESS.published;
  return { type: 'binary', name, property: name, access, value_on: valueOn, value_off: !valueOn };
}

function exposeOutput(type: string, options: { levelName?: string; endpoint?: string } = {}) {
  const { levelName, endpoint } = options;
  const describe = (name: string) => ({
    name,
    property: endpoint ? `${name}_${endpoint}` : name,
    endpoint,
    access: ACCESS.all,
  });
  const features: object[] = [
    { type: 'binary', ...describe('state'), value_on: 'ON', value_off: 'OFF' },
  ];
  if (levelName) {
    features.push({ type: 'numeric', ...describe(levelName), value_min: 0, value_max: 254 });
  }
  return { type, endpoint, features };
}

const BATTERY_EXPOSES = [exposeNumeric('battery', '%'), exposeNumeric('voltage', 'mV')];
const BATTERY_STATE = { battery: 100, voltage: 3000 };

export const ZIGBEE_MODELS = {
  light: () => ({
    model: 'SIM-L1',
    description: 'On/off light',
    batteryPowered: false,
    exposes: [exposeOutput('light')],
    initialState: { state: 'OFF' },
  }),
  dimmer: () => ({
    model: 'SIM-D1',
    description: 'Dimmable LED driver',
    batteryPowered: false,
    exposes: [exposeOutput('light', { levelName: 'brightness' })],
    initialState: { state: 'OFF', brightness: 254 },
  }),
  fan: () => ({
    model: 'SIM-F1',
    description: 'Fan speed controller',
    batteryPowered: false,
    exposes: [exposeOutput('fan', { levelName: 'speed' })],
    initialState: { state: 'OFF', speed: 254 },
  }),
  relay: () => ({
    model: 'SIM-R1',
    description: 'Relay module',
    batteryPowered: false,
    exposes: [exposeOutput('switch')],
    initialState: { state: 'OFF' },
  }),
  meteringPlug: () => ({
    model: 'SIM-P1',
    description: 'Plug with power monitoring',
    batteryPowered: false,
    exposes: [
      exposeOutput('switch'),
      exposeNumeric('power', 'W', ACCESS.gettable),
      exposeNumeric('energy', 'kWh', ACCESS.gettable),
      exposeNumeric('voltage', 'V', ACCESS.gettable),
      exposeNumeric('current', 'A', ACCESS.gettable),
    ],
    initialState: { state: 'OFF' },
  }),
  multiGang: ({ endpoints = ['left', 'right'] }) => ({
    model: `SIM-G${endpoints.length}`,
    description: 'Multi-gang wall switch',
    batteryPowered: false,
    exposes: endpoints.map((endpoint) => exposeOutput('switch', { endpoint })),
    initialState: Object.fromEntries(endpoints.map((endpoint) => [`state_${endpoint}`, 'OFF'])),
  }),
  airSensor: ({ vocUnit = 'µg/m³' }) => ({
    model: 'SIM-A1',
    description: 'Air quality sensor',
    batteryPowered: true,
    exposes: [
      exposeNumeric('co2', 'ppm'),
      exposeNumeric('temperature', '°C'),
      exposeNumeric('humidity', '%'),
      exposeNumeric('pm25', 'µg/m³'),
      exposeNumeric('voc', vocUnit),
      ...BATTERY_EXPOSES,
    ],
    initialState: BATTERY_STATE,
  }),
  contact: () => ({
    model: 'SIM-C1',
    description: 'Door and window contact',
    batteryPowered: true,
    exposes: [exposeBinary('contact', false), ...BATTERY_EXPOSES],
    initialState: { contact: true, ...BATTERY_STATE },
  }),
  motion: () => ({
    model: 'SIM-M1',
    description: 'Motion sensor',
    batteryPowered: true,
    exposes: [exposeBinary('occupancy', true), ...BATTERY_EXPOSES],
    initialState: { occupancy: false, ...BATTERY_STATE },
  }),
} satisfies Record<string, (options: ZigbeeModelOptions) => ZigbeeModel>;

export type ZigbeeModelName = keyof typeof ZIGBEE_MODELS;
