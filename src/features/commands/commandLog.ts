import { create } from 'zustand';

import type { CommandInput } from '@watthall/core/commands/schemas';
import type { ControlStatus } from '@watthall/core/devices/control';
import { SECOND_MS } from '@watthall/core/time/durations';

export type CommandRequest = CommandInput | { action: 'release'; hold?: undefined };

/** `unconfirmed` means that the app could not learn the result, so the device may have switched. */
export type CommandStatus = 'pending' | 'confirmed' | 'noResponse' | 'unconfirmed';

const RESULT_LIFETIMES_MS: Record<CommandStatus, number> = {
  pending: Infinity,
  confirmed: 8 * SECOND_MS,
  noResponse: 30 * SECOND_MS,
  unconfirmed: 30 * SECOND_MS,
};

export interface DeviceResult {
  status: CommandStatus;
  /** The `localTime`, in epoch ms, of the last poll that predates this status. */
  lastPollTime: number;
  /** The device's `control` when the command was sent. */
  previousControl: ControlStatus | null;
}

/** One command to a device or group. */
export interface LogEntry {
  id: number;
  locationId: string;
  targetId: string;
  request: CommandRequest;
  resultsByDeviceId: ReadonlyMap<string, DeviceResult>;
}

/** The recent commands of this app, oldest first. It is global so that they outlive their screen. */
export const useCommandLog = create<{ entries: LogEntry[] }>(() => ({ entries: [] }));

let lastEntryId = 0;

/** A result expires by `pollTime` rather than a timer, so it stays while polls are failing. */
export function isResultCurrent({ status, lastPollTime }: DeviceResult, pollTime: number): boolean {
  return pollTime - lastPollTime < RESULT_LIFETIMES_MS[status];
}

export function isEntryCurrent({ resultsByDeviceId }: LogEntry, pollTime: number): boolean {
  return [...resultsByDeviceId.values()].some((result) => isResultCurrent(result, pollTime));
}

/** Appends `entry` and returns its id. A location's entries are dropped once all have expired. */
export function addLogEntry(entry: Omit<LogEntry, 'id'>, pollTime: number): number {
  const { entries } = useCommandLog.getState();
  const isSameLocation = (other: LogEntry) => other.locationId === entry.locationId;
  const hasCurrentEntry = entries.some(
    (other) => isSameLocation(other) && isEntryCurrent(other, pollTime),
  );
  const keptEntries = hasCurrentEntry ? entries : entries.filter((other) => !isSameLocation(other));
  lastEntryId += 1;
  useCommandLog.setState({ entries: [...keptEntries, { ...entry, id: lastEntryId }] });
  return lastEntryId;
}

export function clearCommandLog(): void {
  useCommandLog.setState({ entries: [] });
}

export function removeLogEntry(entryId: number): void {
  useCommandLog.setState(({ entries }) => ({
    entries: entries.filter(({ id }) => id !== entryId),
  }));
}

/** Applies `statusesByDeviceId` to the entry's results that are still pending. */
export function resolveLogEntry(
  entryId: number,
  statusesByDeviceId: ReadonlyMap<string, CommandStatus>,
  lastPollTime: number,
): void {
  function resolveEntry(entry: LogEntry): LogEntry {
    const resultsByDeviceId = new Map<string, DeviceResult>();
    // `statusesByDeviceId` is authoritative, since another user may have changed a group's members.
    for (const [deviceId, status] of statusesByDeviceId) {
      const result = entry.resultsByDeviceId.get(deviceId);
      const previousControl = result?.previousControl ?? null;
      const isResolved = result !== undefined && result.status !== 'pending';
      resultsByDeviceId.set(
        deviceId,
        isResolved ? result : { status, lastPollTime, previousControl },
      );
    }
    return { ...entry, resultsByDeviceId };
  }

  useCommandLog.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === entryId ? resolveEntry(entry) : entry)),
  }));
}
