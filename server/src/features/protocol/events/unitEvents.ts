import type { Cause, ControlStatus } from '@watthall/core/devices/control';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../../lib/database';
import { insertActivity, type ActivityRow } from '../../activity/queries';
import { buildAlert, type NewAlert } from '../../alerts/queries';
import { getIssuerEmails } from '../../commands/queries';
import { isOutdated, type Rejection, type ValidEvent } from './validation';

export type UnitEvent = Extract<ValidEvent, { channel: number }>;

interface ReportedUnit {
  id: string;
  locationId: string;
  name: string;
  channel: number;
  firmware: string | null;
  isUnreachable: boolean;
  statusReportedAt: Date | null;
  control: ControlStatus | null;
  controlReportedAt: Date | null;
  writeFailedAt: Date | null;
  writeReportedAt: Date | null;
}

interface NewRecords {
  activity: ActivityRow[];
  alerts: NewAlert[];
}

const SELECT_UNITS = prepareStatement(`
  select id, location_id as "locationId", name, channel, firmware,
    reported_unreachable as "isUnreachable", status_reported_at as "statusReportedAt",
    control, control_reported_at as "controlReportedAt",
    write_failed_at as "writeFailedAt", write_reported_at as "writeReportedAt"
  from units where controller_id = $1 and channel = any($2) and retired_at is null`);

const UPDATE_UNITS = `
  update units set firmware = report.firmware,
    reported_unreachable = "isUnreachable", status_reported_at = "statusReportedAt",
    control = report.control, control_reported_at = "controlReportedAt",
    write_failed_at = "writeFailedAt", write_reported_at = "writeReportedAt"
  from jsonb_to_recordset($2) as report(id uuid, firmware text,
    "isUnreachable" boolean, "statusReportedAt" timestamptz,
    control jsonb, "controlReportedAt" timestamptz,
    "writeFailedAt" timestamptz, "writeReportedAt" timestamptz)
  where controller_id = $1 and units.id = report.id`;

function listCauses(event: UnitEvent): Cause[] {
  if (event.kind === 'deviceChanged') return [event.cause];
  if (event.kind !== 'controlStatus') return [];
  const { cause, next } = event.control;
  return next ? [cause, next.cause] : [cause];
}

/** Sets the `name` of each cause that refers to a command to its issuer's e-mail address. */
async function addIssuerNames(client: pg.PoolClient, controllerId: string, events: UnitEvent[]) {
  const commandCauses = events
    .flatMap(listCauses)
    .filter(({ kind }) => kind === 'command' || kind === 'hold' || kind === 'holdEnd');
  const commandIds = commandCauses.flatMap((cause) => cause.id ?? []);
  const emailsByCommandId = await getIssuerEmails(client, controllerId, commandIds);
  for (const cause of commandCauses) cause.name = cause.id && emailsByCommandId.get(cause.id);
}

/** Updates `unit` and appends to `records`. */
function applyEvent(event: UnitEvent, unit: ReportedUnit, records: NewRecords): void {
  const { occurredAt } = event;
  switch (event.kind) {
    case 'deviceChanged': {
      const { id, state, level, cause } = event;
      const until = event.until ? new Date(event.until) : null;
      records.activity.push({ id, deviceId: unit.id, ts: occurredAt, state, level, cause, until });
      return;
    }
    case 'controlStatus':
      if (isOutdated(event, unit.controlReportedAt)) return;
      unit.control = event.control;
      unit.controlReportedAt = occurredAt;
      return;
    case 'unitStatus':
      if (isOutdated(event, unit.statusReportedAt)) return;
      unit.firmware = event.firmware ?? unit.firmware;
      unit.isUnreachable = !event.reachable;
      unit.statusReportedAt = occurredAt;
      return;
    case 'writeStatus':
      if (isOutdated(event, unit.writeReportedAt)) return;
      if (event.failing && !unit.writeFailedAt) {
        records.alerts.push(buildAlert('writeFailed', unit, event));
      }
      unit.writeFailedAt = event.failing ? (unit.writeFailedAt ?? occurredAt) : null;
      unit.writeReportedAt = occurredAt;
  }
}

export async function storeUnitEvents(
  client: pg.PoolClient,
  controllerId: string,
  events: UnitEvent[],
): Promise<{ alerts: NewAlert[]; rejections: Rejection[] }> {
  if (events.length === 0) return { alerts: [], rejections: [] };
  const channels = events.map((event) => event.channel);
  const units = await queryRows<ReportedUnit>(client, SELECT_UNITS, [controllerId, channels]);
  const unitsByChannel = new Map(units.map((unit) => [unit.channel, unit]));
  await addIssuerNames(client, controllerId, events);

  const records: NewRecords = { activity: [], alerts: [] };
  const rejections: Rejection[] = [];
  for (const event of events) {
    const { index, channel } = event;
    const unit = unitsByChannel.get(channel);
    if (unit) {
      applyEvent(event, unit, records);
    } else {
      const message = `No unit of this controller has channel ${channel}`;
      rejections.push({ reason: 'unknownChannel', message, index, sourceChannel: channel });
    }
  }

  await client.query(UPDATE_UNITS, [controllerId, JSON.stringify(units)]);
  await insertActivity(client, records.activity);
  return { alerts: records.alerts, rejections };
}
