import { randomUUID } from 'node:crypto';

import { generateEmail, LOCATION_INPUT } from './organizations';
import { buildSavedReport, COMMAND, DATE_RANGE, ENERGY_MIX } from './routeRecords';
import { buildRule, buildSchedule, getRelativeTimestamp } from './site';

const withBody = (body) => () => ({ body });
const withQuery = (query) => () => ({ query });
const withNewName = withBody({ name: 'Renamed' });
const withNewUnit = ({ site }) => ({
  body: site.buildUnit({ type: 'light', connection: { driver: 'zigbee2mqtt', name: 'Hall' } }),
});
const withReportQuery = ({ locations }) => ({
  query: {
    ...DATE_RANGE,
    locationIds: locations.id,
    metrics: 'kWh',
    interval: 'day',
    standard: 'WELL',
    locale: 'de-DE',
    limit: 10,
    cursor: undefined,
  },
});
const withPageQuery = withQuery({ limit: 10, cursor: undefined });

/**
 * Every route, with who may call it and a valid request. The access column is written out here,
 * not read from the endpoint table, so that a wrong role in that table fails the test.
 */
const ROUTE_ROWS = [
  ['GET /healthz', 'public'],
  ['GET /auth/sign-in', 'public'],
  ['POST /auth/sign-in', 'public'],
  ['POST /api/auth/codes', 'public', () => ({ body: { email: generateEmail() } })],
  ['POST /api/auth/sessions', 'public', withBody({ email: 'a@example.com', code: '1' })],
  ['POST /api/auth/tokens', 'public', withBody({ code: 'a', codeVerifier: 'b' })],
  ['DELETE /api/auth/sessions/current', 'session'],
  ['GET /api/me', 'session'],
  [
    'PATCH /api/me/preferences',
    'session',
    withBody({ locale: 'de-DE', alertKinds: ['ruleFired'] }),
  ],
  ['POST /api/organizations', 'session', withBody({ name: 'New', location: LOCATION_INPUT })],
  ['GET /api/memberships', 'admin'],
  ['POST /api/memberships', 'admin', () => ({ body: { email: generateEmail(), role: 'viewer' } })],
  ['POST /api/memberships/:id/resend', 'admin', withBody({ language: 'en' })],
  ['PATCH /api/memberships/:id', 'admin', withBody({ role: 'operator' })],
  ['DELETE /api/memberships/:id', 'admin'],
  ['POST /api/memberships/:id/accept', 'invitee'],

  ['GET /api/locations', 'viewer'],
  ['POST /api/locations', 'admin', withBody(LOCATION_INPUT)],
  ['GET /api/locations/:id', 'viewer'],
  ['PATCH /api/locations/:id', 'operator', withBody({ ...LOCATION_INPUT, floorAreaM2: 100 })],
  ['DELETE /api/locations/:id', 'admin', withQuery({ confirmName: LOCATION_INPUT.name })],
  [
    'PUT /api/locations/:id/hours',
    'operator',
    withBody([{ weekday: 1, open: '08:00', close: '17:00', closed: false }]),
  ],
  [
    'PUT /api/locations/:id/closed-days',
    'operator',
    withBody([{ name: 'Holiday', ...DATE_RANGE }]),
  ],
  ['GET /api/locations/:id/live', 'viewer'],
  ['GET /api/alerts', 'viewer', withPageQuery],
  ['PUT /api/alerts/read-marker', 'viewer', withBody({ lastReadId: 1 })],

  ['GET /api/controllers', 'viewer'],
  ['GET /api/locations/:id/controllers', 'viewer'],
  ['POST /api/locations/:id/controllers', 'admin', withBody({ serial: 'WH-2' })],
  ['GET /api/controllers/:id', 'viewer'],
  ['PATCH /api/controllers/:id', 'admin', withNewName],
  ['DELETE /api/controllers/:id', 'admin'],
  ['POST /api/controllers/:id/replace', 'admin', withBody({ serial: 'WH-3' })],
  ['POST /api/controllers/:id/restart', 'operator'],
  ['POST /api/controllers/:id/sync', 'operator'],
  ['GET /api/controllers/:id/discovered-units', 'viewer'],
  [
    'POST /api/locations/:id/units',
    'admin',
    (records) => ({ body: { devices: [withNewUnit(records).body] } }),
  ],
  ...['devices', 'sensors', 'inputs'].flatMap((collection) => [
    [`GET /api/locations/:id/${collection}`, 'viewer'],
    [`POST /api/locations/:id/${collection}`, 'admin', withNewUnit],
    [`GET /api/${collection}/:id`, 'viewer'],
    [`GET /api/${collection}/:id/usages`, 'viewer'],
    [`PATCH /api/${collection}/:id`, 'admin', withNewName],
    [`DELETE /api/${collection}/:id`, 'admin'],
  ]),

  ['GET /api/devices/:id/activity', 'viewer', withPageQuery],
  ['POST /api/devices/:id/commands', 'operator', withBody(COMMAND)],
  ['DELETE /api/devices/:id/hold', 'operator'],
  ['POST /api/groups/:id/commands', 'operator', withBody(COMMAND)],
  ['GET /api/commands/:id', 'viewer'],
  ['GET /api/command-batches/:id', 'viewer'],
  ...['groups', 'schedules', 'rules', 'bills'].flatMap((collection) => [
    [`GET /api/locations/:id/${collection}`, 'viewer'],
    [`GET /api/${collection}/:id`, 'viewer'],
    [
      `PATCH /api/${collection}/:id`,
      'operator',
      (records) => ({ body: { ...records[collection], version: undefined } }),
    ],
    [`DELETE /api/${collection}/:id`, 'operator'],
  ]),
  ['GET /api/groups/:id/usages', 'viewer'],
  [
    'POST /api/locations/:id/groups',
    'operator',
    ({ devices }) => ({ body: { name: 'Hall', deviceIds: [devices.id] } }),
  ],
  [
    'POST /api/locations/:id/schedules',
    'operator',
    ({ devices }) => ({ body: buildSchedule([devices], { enabled: false }) }),
  ],
  [
    'POST /api/locations/:id/rules',
    'operator',
    ({ sensors, devices }) => ({ body: buildRule(sensors, [devices]) }),
  ],
  [
    'POST /api/locations/:id/rule-try-outs',
    'viewer',
    ({ sensors, devices }) => ({ body: buildRule(sensors, [devices]) }),
  ],
  [
    'PUT /api/locations/:id/rule-order',
    'operator',
    ({ rules }) => ({ body: { ruleIds: [rules.id] } }),
  ],

  [
    'GET /api/readings',
    'viewer',
    ({ sensors }) => ({
      query: { sourceId: sensors.id, metric: 'co2', interval: 'hour', ...DATE_RANGE },
    }),
  ],
  ['GET /api/locations/:id/recent-power', 'viewer'],
  ['GET /api/locations/:id/closed-intervals', 'viewer', withQuery(DATE_RANGE)],
  [
    'POST /api/locations/:id/bills',
    'operator',
    withBody({ from: '2024-01-01', to: '2024-01-31', kwh: 1, reference: 'A' }),
  ],
  [
    'POST /api/bills/import',
    'operator',
    withBody('location,from,to,kwh\nHarbour Office,2023-01-01,2023-01-31,5'),
  ],
  ['GET /api/bills/import/template', 'operator', withQuery({ locale: 'de-DE' })],
  ['GET /api/locations/:id/energy-mix', 'viewer'],
  ['PUT /api/locations/:id/energy-mix', 'operator', withBody(ENERGY_MIX)],
  [
    'DELETE /api/locations/:id/energy-mix',
    'operator',
    withQuery({ validFrom: ENERGY_MIX.validFrom }),
  ],
  ['GET /api/locations/:id/social', 'viewer', withQuery({ year: 2025 })],
  [
    'PUT /api/locations/:id/social',
    'operator',
    withBody({
      year: 2025,
      records: [{ category: 'diversity', indicator: 'employees', value: 5 }],
    }),
  ],
  ...['scorecard', 'co2', 'health', 'social', 'custom', ':kind/samples', ':kind/export'].map(
    (name) => [`GET /api/reports/${name}`, 'viewer', withReportQuery],
  ),
  ['GET /api/partner-pack', 'viewer', withReportQuery],
  ['GET /api/partner-pack/readiness', 'viewer', withReportQuery],
  ['GET /api/partner-pack/progress', 'viewer', withQuery({ exportId: randomUUID() })],
  ['GET /api/saved-reports', 'viewer'],
  [
    'POST /api/saved-reports',
    'operator',
    ({ locations }) => ({ body: buildSavedReport(locations.id) }),
  ],
  [
    'PUT /api/saved-reports/:id',
    'operator',
    ({ locations }) => ({ body: buildSavedReport(locations.id) }),
  ],
  ['DELETE /api/saved-reports/:id', 'operator'],

  ['GET /controller/v1/inbox', 'controller', withQuery({ configVersion: 0, firmware: '1.0.0' })],
  [
    'POST /controller/v1/acks',
    'controller',
    ({ commands }) => ({
      body: {
        commandId: commands.id,
        status: 'confirmed',
        state: 'on',
        level: 40,
        ts: getRelativeTimestamp(),
      },
    }),
  ],
  [
    'POST /controller/v1/events',
    'controller',
    ({ rules }) => ({
      body: [
        {
          id: randomUUID(),
          ts: getRelativeTimestamp(),
          kind: 'ruleFired',
          ruleId: rules.id,
          reading: { metric: 'co2', value: 1200 },
        },
      ],
    }),
  ],
  [
    'POST /controller/v1/telemetry',
    'controller',
    ({ controllers, sensors }) => ({
      body: {
        controllerSerial: controllers.serial,
        ts: getRelativeTimestamp(),
        readings: [{ sourceChannel: sensors.channel, metric: 'co2', value: 900 }],
      },
    }),
  ],
];

export const ROUTE_TABLE = ROUTE_ROWS.map(([name, access, buildInput = () => ({})]) => {
  const [method, path] = name.split(' ');
  const collection = path.split('/')[2];
  return {
    name,
    access,
    endpoint: { method: method.toLowerCase(), path },
    buildRequest: (records) => ({
      params: { id: path.includes(':id') ? records[collection].id : undefined, kind: 'custom' },
      ...buildInput(records),
    }),
  };
});
