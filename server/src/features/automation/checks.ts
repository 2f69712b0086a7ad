import { isSwitchable, supportsLevel } from '@watthall/core/devices/types';

import { ApiError } from '../../lib/errors';
import { listTargetDevices, type Automation } from './snapshot';

/** `field` is the path of `deviceIds` in the request body. */
export function assertSwitchableDevices(
  automation: Automation,
  deviceIds: string[],
  field: string,
): void {
  for (const id of deviceIds) {
    const unit = automation.unitsById.get(id);
    if (!unit) {
      const message = `${field} contains "${id}", which is not a device of this location`;
      throw new ApiError(404, 'unknownTarget', message, {
        fields: { [field]: message },
        details: { id },
      });
    }
    if (!unit.type || !isSwitchable(unit.type)) {
      const message = `${field} contains the ${unit.type ?? unit.kind} "${unit.name}", which cannot be switched`;
      throw new ApiError(400, 'notSwitchable', message, {
        fields: { [field]: message },
        details: { deviceName: unit.name },
      });
    }
  }
}

/** Checks the targets of a schedule or rule that performs `actions`. */
export function assertValidTargets(
  automation: Automation,
  targetIds: string[],
  actions: { action: string }[],
  field: string,
): void {
  const groupIds = new Set(automation.groups.map((group) => group.id));
  const deviceIds = targetIds.filter((id) => !groupIds.has(id));
  assertSwitchableDevices(automation, deviceIds, field);

  const setsLevel = actions.some(({ action }) => action === 'setLevel');
  const devices = listTargetDevices(automation, targetIds);
  if (setsLevel && !devices.some(({ type }) => type && supportsLevel(type))) {
    const message = `Action setLevel requires a dimmableLight or motor in ${field}`;
    throw new ApiError(400, 'levelNotSupported', message, { fields: { [field]: message } });
  }
}
