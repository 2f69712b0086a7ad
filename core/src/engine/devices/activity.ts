import type { Cause } from '../../devices/control';
import { formatUntil } from '../clock';
import { convertToOutput } from '../levels';
import type { DeviceContext } from '../transaction';
import { resolveLayers } from './layers';

/** Adds the reported level to the activity log, unless the latest entry already has it. */
export function logReportedLevel(
  { transaction, device, state }: DeviceContext,
  cause: Cause,
): void {
  if (state.reportedLevel === null || state.reportedLevel === state.loggedLevel) return;
  state.loggedLevel = state.reportedLevel;
  transaction.emitEvent({
    kind: 'deviceChanged',
    channel: device.channel,
    ...convertToOutput(device, state.reportedLevel),
    cause,
    until: formatUntil(resolveLayers(device, state)?.until ?? null, device.location.timeZone),
  });
}
