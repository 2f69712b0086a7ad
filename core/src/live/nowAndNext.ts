import type { Cause, Output } from '../devices/control';
import type { Device } from '../devices/schemas';
import type { Live } from './schemas';

/** Devices that have, or will get, the same output for the same reason at the same time. */
export interface AutomationEntry {
  key: string;
  kind: 'ruleRun' | 'hold' | 'upcoming';
  cause: Cause;
  output: Output;
  /** When a run or hold ends, or an upcoming change happens. Null for a hold until released. */
  time: string | null;
  devices: [Device, ...Device[]];
}

type DeviceEntry = Omit<AutomationEntry, 'key' | 'devices'>;

const KIND_ORDER: AutomationEntry['kind'][] = ['ruleRun', 'hold', 'upcoming'];

/** Returns null unless the device's reported output is known to be that of its run or hold. */
function getActiveEntry({ control, state, level, writeFailedAt }: Device): DeviceEntry | null {
  if (!control || state === 'unknown' || writeFailedAt !== null) return null;
  const entry = { cause: control.cause, output: { state, level }, time: control.until };
  if (control.cause.kind === 'hold') return { kind: 'hold', ...entry };
  return control.cause.kind === 'rule' && control.until !== null
    ? { kind: 'ruleRun', ...entry }
    : null;
}

function listDeviceEntries(device: Device): DeviceEntry[] {
  const activeEntry = getActiveEntry(device);
  const entries = activeEntry ? [activeEntry] : [];
  if (!device.control?.next) return entries;

  const { at, cause, state, level } = device.control.next;
  const endsActiveEntry = activeEntry && (cause.kind === 'ruleEnd' || cause.kind === 'holdEnd');
  if (endsActiveEntry) return entries;
  return [...entries, { kind: 'upcoming', cause, output: { state, level }, time: at }];
}

function getGroupKey({ kind, cause, output, time }: DeviceEntry): string {
  // A hold on a group is one command for each device, and their ends differ by milliseconds.
  const causeId = kind === 'hold' ? null : cause.id;
  const minute = time?.slice(0, 'YYYY-MM-DDTHH:mm'.length);
  const level = output.state === 'on' ? output.level : null;
  return [kind, cause.kind, causeId, output.state, level, minute].join('|');
}

function getSortTime({ time }: DeviceEntry): number {
  return time === null ? Number.MAX_SAFE_INTEGER : Date.parse(time);
}

/** Lists running rules, then holds, then upcoming changes, each in order of time. */
export function listNowAndNext({
  devices,
  localTime,
}: Pick<Live, 'devices' | 'localTime'>): AutomationEntry[] {
  const groups = new Map<string, AutomationEntry>();
  for (const device of devices) {
    for (const entry of listDeviceEntries(device)) {
      // The last status of an offline controller can refer to times that have passed.
      if (getSortTime(entry) <= Date.parse(localTime)) continue;
      const key = getGroupKey(entry);
      const group = groups.get(key);
      if (group) group.devices.push(device);
      else groups.set(key, { ...entry, key, devices: [device] });
    }
  }
  return [...groups.values()].sort(
    (left, right) =>
      KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
      getSortTime(left) - getSortTime(right),
  );
}
