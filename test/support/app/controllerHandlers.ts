import { randomUUID } from 'node:crypto';

import { COMMAND_TIMEOUT_MS, type Command } from '@watthall/core/commands/schemas';
import { api } from '@watthall/core/endpoints';
import type { Acknowledgement } from '@watthall/core/protocol/messages';
import { telemetryMessageSchema, type TelemetryMessage } from '@watthall/core/protocol/telemetry';

import { USER_ID } from './records';
import type { StandInServer } from './StandInServer';

const SENSOR_FIELDS = { co2: 'co2Ppm', temp: 'tempC', rh: 'rhPct', pm25: 'pm25', tvoc: 'tvoc' };

function waitMilliseconds(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function createAcknowledgement({ id, action, level }: Command): Acknowledgement {
  return {
    commandId: id,
    status: 'confirmed',
    state: action === 'off' || level === 0 ? 'off' : 'on',
    level,
  };
}

async function resolveCommand(server: StandInServer, command: Command) {
  const { acknowledgementDelayMs } = server;
  await waitMilliseconds(acknowledgementDelayMs ?? COMMAND_TIMEOUT_MS);
  command.resolvedAt = new Date().toISOString();
  if (acknowledgementDelayMs === null) {
    command.status = 'timedOut';
    return;
  }
  const { status, state, level } = createAcknowledgement(command);
  const device = server.live.devices.find(({ id }) => id === command.deviceId);
  Object.assign(device, { state, level: level ?? device.level });
  command.status = status;
}

/** Acknowledges each device command after `server.acknowledgementDelayMs`, or never. */
export function addControllerHandlers(server: StandInServer) {
  const entriesById = new Map();

  server.setHandler(api.commands.create, ({ params, body }) => {
    const command: Command = {
      id: randomUUID(),
      deviceId: params.id,
      action: body.action,
      level: body.level ?? null,
      hold: body.hold ?? null,
      status: 'pending',
      issuedBy: USER_ID,
      issuedAt: new Date().toISOString(),
      resolvedAt: null,
    };
    entriesById.set(command.id, { command, resolution: resolveCommand(server, command) });
    return command;
  });

  server.setHandler(api.commands.get, async ({ params, query }) => {
    const { command, resolution } = entriesById.get(params.id);
    await Promise.race([resolution, waitMilliseconds(query.wait * 1000)]);
    return command;
  });
}

/** Applies a controller's telemetry message to the server's live data. */
export function sendTelemetry(server: StandInServer, message: TelemetryMessage) {
  const { controllerSerial, ts, readings } = telemetryMessageSchema.parse(message);
  const controller = server.live.controllers.find(({ serial }) => serial === controllerSerial);
  for (const { sourceChannel, metric, value } of readings) {
    const unit = [...server.live.devices, ...server.live.sensors].find(
      ({ controllerId, channel }) => controllerId === controller.id && channel === sourceChannel,
    );
    unit.lastSeen = ts;
    if (metric in SENSOR_FIELDS) unit[SENSOR_FIELDS[metric]] = value;
    else if (metric === 'state') unit.state = value ? 'on' : 'off';
    else if (metric === 'level') unit.level = value;
    else unit.readings[metric] = value;
  }
}
