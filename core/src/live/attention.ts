import type { Cause } from '../devices/control';
import type { Device } from '../devices/schemas';
import { isSwitchable } from '../devices/types';
import type { Unit, UnitKind } from '../units/schemas';
import type { Live } from './schemas';

/** From the most to the least urgent. */
const ATTENTION_REASONS = [
  'controllerOffline',
  'writeFailed',
  'onWhileClosed',
  'unreachable',
  'neverSeen',
  'notConnected',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export interface AttentionItem {
  reason: AttentionReason;
  subjectKind: UnitKind | 'controller';
  subjectId: string;
  subjectName: string;
  /** When the write failed, or else when the subject was last seen. */
  time: string | null;
}

const AUTOMATED_CAUSE_KINDS: Cause['kind'][] = ['schedule', 'rule', 'hold'];

/** Returns null for a reachable unit. */
export function getConnectionProblem(
  unit: Unit,
): 'unreachable' | 'neverSeen' | 'notConnected' | null {
  if (unit.reachable) return null;
  if (unit.lastSeen !== null) return 'unreachable';
  return unit.connection === null ? 'notConnected' : 'neverSeen';
}

function isOnWithoutAutomation({ type, state, control }: Device): boolean {
  if (!isSwitchable(type) || state !== 'on') return false;
  if (!control) return true;
  // A manual change of level during a run has a manual cause, but keeps the run's `until`.
  if (control.until !== null) return false;
  return control.cause.withdrawn || !AUTOMATED_CAUSE_KINDS.includes(control.cause.kind);
}

function createItem(
  subjectKind: AttentionItem['subjectKind'],
  subject: Pick<Unit, 'id' | 'name' | 'lastSeen'>,
  reason: AttentionReason,
): AttentionItem {
  return {
    reason,
    subjectKind,
    subjectId: subject.id,
    subjectName: subject.name,
    time: subject.lastSeen,
  };
}

function checkUnit(kind: UnitKind, unit: Unit): AttentionItem | null {
  const reason = getConnectionProblem(unit);
  return reason && createItem(kind, unit, reason);
}

function checkDevice(device: Device, isOpen: boolean): AttentionItem | null {
  if (device.writeFailedAt !== null) {
    return { ...createItem('device', device, 'writeFailed'), time: device.writeFailedAt };
  }
  if (!device.reachable) return checkUnit('device', device);
  return !isOpen && isOnWithoutAutomation(device)
    ? createItem('device', device, 'onWhileClosed')
    : null;
}

/** Lists at most one item for each subject. The units of an offline controller are omitted. */
export function listAttentionItems(
  live: Pick<Live, 'isOpen' | 'controllers' | 'devices' | 'sensors' | 'inputs'>,
): AttentionItem[] {
  const offlineControllers = live.controllers.filter(({ online }) => !online);
  const hasOnlineController = (unit: Unit) =>
    !offlineControllers.some(({ id }) => id === unit.controllerId);

  return [
    ...offlineControllers.map((controller) =>
      createItem(
        'controller',
        controller,
        controller.lastSeen ? 'controllerOffline' : 'notConnected',
      ),
    ),
    ...live.devices.filter(hasOnlineController).map((device) => checkDevice(device, live.isOpen)),
    ...live.sensors.filter(hasOnlineController).map((sensor) => checkUnit('sensor', sensor)),
    ...live.inputs.filter(hasOnlineController).map((input) => checkUnit('input', input)),
  ]
    .filter((item) => item !== null)
    .sort(
      (left, right) =>
        ATTENTION_REASONS.indexOf(left.reason) - ATTENTION_REASONS.indexOf(right.reason),
    );
}
