import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import type { Device } from '@watthall/core/devices/schemas';

import { useCommandLog } from '../commandLog';
import { getDeviceStatus } from '../deviceStatus';

/** What the controls of the current location's devices show, and whether they can be used. */
export function useControlState() {
  const { controllers, localTime } = useLive();
  const { canOperate, isOffline } = usePermissions();
  const { entries } = useCommandLog();
  const pollTime = Date.parse(localTime);

  return {
    canOperate,
    getStatus: (device: Device) => getDeviceStatus(device, entries, pollTime),
    acceptsCommands: (device: Device) =>
      !isOffline && controllers.some(({ id, online }) => id === device.controllerId && online),
  };
}
