import isEqual from 'fast-deep-equal';

import type { Hold } from '@watthall/core/commands/schemas';
import type { Cause, ControlStatus, Output } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import { supportsLevel } from '@watthall/core/devices/types';

import {
  isResultCurrent,
  type CommandRequest,
  type CommandStatus,
  type LogEntry,
} from './commandLog';
import { getHoldOption } from './holds';

/** A device's polled state combined with this app's recent commands. A null output is unknown. */
export interface DeviceStatus {
  confirmedOutput: Output | null;
  /** The requested output while `commandStatus` is pending, and otherwise `confirmedOutput`. */
  displayedOutput: Output | null;
  /** The status of the latest recent command. */
  commandStatus: CommandStatus | null;
  /** The hold that goes with `displayedOutput`. */
  hold: Hold | null;
  /** Why the device has `confirmedOutput`. */
  causeKind: Cause['kind'] | null;
  /** Null while the polled `control` predates a confirmed command. */
  control: ControlStatus | null;
}

function applyRequest(
  device: Device,
  output: Output | null,
  request: CommandRequest,
): Output | null {
  if (request.action === 'release') return output;
  // Only the controller knows which level `on` restores.
  if (request.action === 'on')
    return output?.state === 'on' ? output : { state: 'on', level: null };
  const level = request.action === 'off' ? 0 : (request.level ?? 0);
  return { state: level > 0 ? 'on' : 'off', level: supportsLevel(device.type) ? level : null };
}

function getCauseKind(request: CommandRequest): Cause['kind'] {
  if (request.action === 'release') return 'holdEnd';
  return request.hold ? 'hold' : 'command';
}

function listRecentCommands(deviceId: string, entries: LogEntry[], pollTime: number) {
  const commands = entries.flatMap(({ request, resultsByDeviceId }) => {
    const result = resultsByDeviceId.get(deviceId);
    if (!result) return [];
    const isPolled = pollTime > result.lastPollTime;
    // The output after a release is unknown until a poll reports it.
    const awaitsOutput = request.action === 'release' && result.status === 'confirmed' && !isPolled;
    const status: CommandStatus = awaitsOutput ? 'pending' : result.status;
    return { ...result, request, isPolled, status };
  });
  // An earlier failure must not reappear when a later confirmation expires.
  const lastExpiredIndex = commands.findLastIndex((result) => !isResultCurrent(result, pollTime));
  return commands.slice(lastExpiredIndex + 1);
}

/** `pollTime` is the `localTime`, in epoch ms, of the poll that returned `device`. */
export function getDeviceStatus(
  device: Device,
  entries: LogEntry[],
  pollTime: number,
): DeviceStatus {
  const commands = listRecentCommands(device.id, entries, pollTime);
  const confirmedCommands = commands.filter(({ status }) => status === 'confirmed');

  const polledOutput =
    device.state === 'unknown' ? null : { state: device.state, level: device.level };
  let confirmedOutput = polledOutput;
  for (const { request, isPolled } of confirmedCommands) {
    confirmedOutput = isPolled ? polledOutput : applyRequest(device, confirmedOutput, request);
  }

  // The controller reports `control` separately from the acknowledgement, so it can lag by a poll.
  const lastConfirmed = confirmedCommands.at(-1);
  const unreportedRequest =
    lastConfirmed &&
    (!lastConfirmed.isPolled || isEqual(device.control, lastConfirmed.previousControl))
      ? lastConfirmed.request
      : null;

  const latest = commands.at(-1);
  const pendingRequest = latest?.status === 'pending' ? latest.request : null;
  const activeRequest = pendingRequest ?? unreportedRequest;
  // "Confirmed" must not label an output that a rule or another person has set since.
  const isOverridden =
    latest?.status === 'confirmed' &&
    !isEqual(confirmedOutput, applyRequest(device, confirmedOutput, latest.request));

  return {
    confirmedOutput,
    displayedOutput: pendingRequest
      ? applyRequest(device, confirmedOutput, pendingRequest)
      : confirmedOutput,
    commandStatus: latest && !isOverridden ? latest.status : null,
    hold: activeRequest ? (activeRequest.hold ?? null) : getHoldOption(device.control, pollTime),
    causeKind: unreportedRequest
      ? getCauseKind(unreportedRequest)
      : (device.control?.cause.kind ?? null),
    control: unreportedRequest ? null : device.control,
  };
}
