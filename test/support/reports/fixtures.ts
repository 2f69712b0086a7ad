import { api } from '@watthall/core/endpoints';
import { MAX_BATCH_LENGTH } from '@watthall/core/protocol/messages';
import { WEEKDAYS } from '@watthall/core/time/calendar';
import { HOUR_MS } from '@watthall/core/time/durations';

import { addSite, createSite } from '../server/site';

/** A Wednesday. */
export const NOW = Date.parse('2025-07-16T12:00:00Z');
export const FIXED_CLOCK = { now: () => NOW };

export const JUNE = { from: '2025-06-01', to: '2025-06-30' };
/** A Monday. */
export const JUNE_2 = { from: '2025-06-02', to: '2025-06-02' };

export function createUtcSite(server, overrides = {}) {
  return createSite(server, { timeZone: 'UTC', ...overrides });
}

export function addUtcSite(site, overrides = {}) {
  return addSite(site.server, site, { timeZone: 'UTC', ...overrides });
}

/** Sends one value every `stepMs`; null leaves that reading out. */
export async function sendSeries(site, unit, metric, start, values, stepMs = HOUR_MS) {
  const messages = values.flatMap((value, index) => {
    if (value === null) return [];
    const ts = new Date(Date.parse(start) + index * stepMs).toISOString();
    const readings = [{ sourceChannel: unit.channel, metric, value }];
    return { controllerSerial: site.controller.serial, ts, readings };
  });
  while (messages.length > 0) {
    const body = messages.splice(0, MAX_BATCH_LENGTH);
    const { rejected } = await site.controllerClient.call(api.protocol.sendTelemetry, { body });
    if (rejected.length > 0) throw new Error(`Rejected reading: ${JSON.stringify(rejected[0])}`);
  }
}

/** Adds a meter whose register has one of `values` each hour. */
export async function addRegisterMeter(site, start, values, overrides = {}) {
  const meter = await site.addMeter(overrides);
  await sendSeries(site, meter, 'kWh', start, values);
  return meter;
}

export function addSteadyMeter(site, start, hourCount, kw, overrides = {}) {
  const values = Array.from({ length: hourCount + 1 }, (_, hour) => 1000 + hour * kw);
  return addRegisterMeter(site, start, values, overrides);
}

/** Adds a sensor that holds each value of `valuesByMetric` for `stepMs`. */
export async function addAirSensor(site, start, valuesByMetric, stepMs = HOUR_MS) {
  const sensor = await site.addSensor();
  for (const [metric, values] of Object.entries<number[]>(valuesByMetric)) {
    await sendSeries(site, sensor, metric, start, [...values, values.at(-1)], stepMs);
  }
  return sensor;
}

export function repeatValue(value, count) {
  return new Array(count).fill(value);
}

export function addBill(site, range, kwh, reference = undefined) {
  return site.admin.call(api.bills.create, {
    params: site.params,
    body: { ...range, kwh, reference },
  });
}

export function saveMix(site, sources, validFrom = '2025-01-01') {
  return site.admin.call(api.energyMix.save, { params: site.params, body: { validFrom, sources } });
}

export function saveGridMix(site, kgCO2PerKWh, validFrom = undefined) {
  return saveMix(site, [{ kind: 'grid', sharePct: 100, kgCO2PerKWh }], validFrom);
}

export function saveDiversityCounts(site, year, counts) {
  const records = Object.entries(counts).map(([indicator, value]) => ({
    category: 'diversity',
    indicator,
    value,
  }));
  return site.admin.call(api.social.save, { params: site.params, body: { year, records } });
}

export function setDailyHours(site, open, close) {
  const body = WEEKDAYS.map((weekday) => ({ weekday, open, close, closed: false }));
  return site.admin.call(api.locations.setHours, { params: site.params, body });
}

export function getReport(site, kind, query) {
  return site.admin.call(api.reports[kind], { query });
}

export async function downloadBytes(client, endpoint, options) {
  const response = await client.send(endpoint, options);
  if (!response.ok)
    throw new Error(`The download answered ${response.status}: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Keeps the byte order mark. */
export async function downloadCsv(site, kind, query, headers = {}) {
  return String(
    await downloadBytes(site.admin, api.reports.export, { params: { kind }, query, headers }),
  );
}
