import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';

import { ApiClient } from '../../../dev/server/apiClient';
import { createOrganization, LOCATION_INPUT } from './organizations';

/** The ISO timestamp that lies `minutes` from now; negative values are in the past. */
export function getRelativeTimestamp(minutes = 0) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

/** A location with one controller. Its methods act as the admin or as that controller. */
class TestSite {
  #lastChannel = 0;
  server;
  admin;
  organization;
  location;
  controller;
  /** Calls the API with the controller's key. */
  controllerClient;
  /** The path parameters of the location's collections. */
  params;

  constructor(server, { admin, organization, location }, controller) {
    Object.assign(this, { server, admin, organization, location, controller });
    this.controllerClient = new ApiClient(server.url, controller.key);
    this.params = { id: location.id };
  }

  /** The body of a new unit, on the next free channel unless `overrides` names one. */
  buildUnit(overrides = {}) {
    const channel = ++this.#lastChannel;
    return { name: `Unit ${channel}`, controllerId: this.controller.id, channel, ...overrides };
  }

  #createRecord(endpoint, body) {
    return this.admin.call(endpoint, { params: this.params, body });
  }

  addDevice(overrides = {}) {
    const body = this.buildUnit({ type: 'dimmableLight', ...overrides });
    return this.#createRecord(api.devices.create, body);
  }

  addMeter(overrides = {}) {
    return this.addDevice({ type: 'meter', countsInTotal: true, ...overrides });
  }

  addSensor(overrides = {}) {
    return this.#createRecord(api.sensors.create, this.buildUnit(overrides));
  }

  addInput(overrides = {}) {
    return this.#createRecord(api.inputs.create, this.buildUnit(overrides));
  }

  addGroup(devices, name = 'Open office') {
    return this.#createRecord(api.groups.create, { name, deviceIds: listIds(devices) });
  }

  addSchedule(targets, overrides = {}) {
    return this.#createRecord(api.schedules.create, buildSchedule(targets, overrides));
  }

  addRule(sensor, targets, overrides = {}) {
    return this.#createRecord(api.rules.create, buildRule(sensor, targets, overrides));
  }

  /** Sends `values`, such as `{ state: 1, level: 40 }`, as telemetry of `unit`. */
  sendReadings(unit, values, ts = getRelativeTimestamp()) {
    const readings = Object.entries(values).map(([metric, value]) => ({
      sourceChannel: unit.channel,
      metric,
      value,
    }));
    const body = { controllerSerial: this.controller.serial, ts, readings };
    return this.controllerClient.call(api.protocol.sendTelemetry, { body });
  }

  /** Each event gets a new `id` and the current `ts`, unless it has its own. */
  sendEvents(...events) {
    const body = events.map((event) => ({
      id: randomUUID(),
      ts: getRelativeTimestamp(),
      ...event,
    }));
    return this.controllerClient.call(api.protocol.sendEvents, { body });
  }

  getInbox(query = {}) {
    return this.controllerClient.call(api.protocol.getInbox, { query });
  }

  /** Fetches the current configuration, reports it as running, and returns it. */
  async syncConfig() {
    const { config } = await this.getInbox();
    await this.getInbox({ configVersion: config.version });
    return config;
  }

  getLive() {
    return this.admin.call(api.live.get, { params: this.params });
  }

  async setControllerLastSeen(ts) {
    const statement = 'update controllers set last_seen = $2 where id = $1';
    await this.server.pool.query(statement, [this.controller.id, ts]);
  }
}

export function listIds(records) {
  return records.map((record) => record.id);
}

export const MONDAY_SLOT = { weekday: 1, start: '08:00', end: '12:00', action: 'on' };

export function buildSchedule(targets, overrides = {}) {
  return { name: 'Office lights', targetIds: listIds(targets), slots: [MONDAY_SLOT], ...overrides };
}

export function buildRule(sensor, targets, overrides = {}) {
  return {
    name: 'Fresh air',
    event: { kind: 'sensor', sourceId: sensor.id, comparator: 'gt', threshold: 1000 },
    action: { targetIds: listIds(targets), action: 'on', durationMin: 15 },
    ...overrides,
  };
}

/** Adds a controller to the location of `owner`: a site, or the result of `createOrganization`. */
export async function addController(server, owner) {
  const controller = await owner.admin.call(api.controllers.create, {
    params: { id: owner.location.id },
    body: { serial: `WH-${randomUUID().slice(0, 8)}` },
  });
  return new TestSite(server, owner, controller);
}

/** Adds a second location, with a controller of its own, to the organization of `site`. */
export async function addSite(server, { admin, organization }, locationOverrides = {}) {
  const body = { ...LOCATION_INPUT, name: 'Warehouse', ...locationOverrides };
  const location = await admin.call(api.locations.create, { body });
  return addController(server, { admin, organization, location });
}

/** Creates an organization with one location and one controller, isolated from other tests. */
export async function createSite(server, locationOverrides = {}) {
  return addController(server, await createOrganization(server, locationOverrides));
}
