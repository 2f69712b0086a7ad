import { getErrorKind, type ErrorKind } from '@/lib/api/requestError';
import { translateError } from '@/lib/i18n/translateError';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { showToast } from '@/lib/toast';
import { useSessionState } from '@/stores/session';
import type { CommandBatch } from '@watthall/core/commands/endpoints';
import { COMMAND_TIMEOUT_MS, type CommandInput } from '@watthall/core/commands/schemas';
import type { Device } from '@watthall/core/devices/schemas';
import type { Group } from '@watthall/core/groups/schemas';
import type { Live } from '@watthall/core/live/schemas';
import { SECOND_MS } from '@watthall/core/time/durations';

import {
  addLogEntry,
  removeLogEntry,
  resolveLogEntry,
  type CommandRequest,
  type CommandStatus,
  type DeviceResult,
} from '../commandLog';
import {
  createDeviceCommand,
  createGroupCommand,
  fetchDeviceCommand,
  fetchGroupCommand,
} from './commands.service';
import { showFailureToast } from './commandToasts';
import { enqueueRequest } from './requestQueue';

const RETRY_DELAY_MS = SECOND_MS;

/** After these errors, the server may still have accepted the command. */
const AMBIGUOUS_ERROR_KINDS: ErrorKind[] = ['unreachable', 'timeout', 'unexpected'];

interface Submission {
  target: Device | Group;
  devices: Device[];
  request: CommandRequest;
  createBatch: () => Promise<CommandBatch>;
  fetchBatch: (id: string) => Promise<CommandBatch>;
}

type StatusesByDeviceId = Map<string, CommandStatus>;

function getLastPollTime(locationId: string): number {
  const live = queryClient.getQueryData<Live>(queryKeys.live.detail(locationId));
  return live ? Date.parse(live.localTime) : 0;
}

function countPending({ commands }: CommandBatch): number {
  return commands.filter(({ status }) => status === 'pending').length;
}

/** `pendingStatus` is the status given to the commands that are still pending. */
function getStatuses({ commands }: CommandBatch, pendingStatus: CommandStatus): StatusesByDeviceId {
  const statuses = {
    pending: pendingStatus,
    confirmed: 'confirmed',
    failed: 'noResponse',
    timedOut: 'noResponse',
  } as const;
  return new Map(commands.map(({ deviceId, status }) => [deviceId, statuses[status]]));
}

function logPendingCommand({ target, devices, request }: Submission): number {
  const { id: targetId, locationId } = target;
  const lastPollTime = getLastPollTime(locationId);
  const resultsByDeviceId = new Map<string, DeviceResult>(
    devices.map(({ id, control }) => [
      id,
      { status: 'pending', lastPollTime, previousControl: control },
    ]),
  );
  return addLogEntry({ locationId, targetId, request, resultsByDeviceId }, lastPollTime);
}

async function logStatuses(entryId: number, locationId: string, statuses: StatusesByDeviceId) {
  const queryKey = queryKeys.live.detail(locationId);
  // A poll in flight may have read the state from before the command.
  await queryClient.cancelQueries({ queryKey });
  resolveLogEntry(entryId, statuses, getLastPollTime(locationId));
  void queryClient.invalidateQueries({ queryKey });
}

/** Polls until no command is pending, or until the first attempt after the command timeout. */
async function waitForBatch(
  createdBatch: CommandBatch,
  fetchBatch: Submission['fetchBatch'],
  onProgress: (batch: CommandBatch) => Promise<void>,
): Promise<CommandBatch> {
  const deadline = Date.now() + COMMAND_TIMEOUT_MS;
  let batch = createdBatch;
  let isLastAttempt = false;
  while (!isLastAttempt) {
    isLastAttempt = Date.now() > deadline;
    try {
      const previousPendingCount = countPending(batch);
      batch = await fetchBatch(batch.id);
      if (countPending(batch) === 0) break;
      if (countPending(batch) < previousPendingCount) await onProgress(batch);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
  return batch;
}

async function submitCommand(submission: Submission): Promise<void> {
  const { target, devices, createBatch, fetchBatch } = submission;
  const deviceIds = devices.map(({ id }) => id);
  const entryId = logPendingCommand(submission);

  let statuses: StatusesByDeviceId;
  try {
    const createdBatch = await enqueueRequest(deviceIds, createBatch);
    const finalBatch = await waitForBatch(createdBatch, fetchBatch, (batch) =>
      logStatuses(entryId, target.locationId, getStatuses(batch, 'pending')),
    );
    statuses = getStatuses(finalBatch, 'unconfirmed');
  } catch (error) {
    const errorKind = getErrorKind(error);
    if (!AMBIGUOUS_ERROR_KINDS.includes(errorKind)) {
      removeLogEntry(entryId);
      if (errorKind !== 'unauthorized') showToast(translateError(error), 'danger');
      return;
    }
    statuses = new Map(deviceIds.map((id) => [id, 'unconfirmed']));
  }

  await logStatuses(entryId, target.locationId, statuses);
  const isSignedIn = useSessionState.getState().session !== null;
  if (isSignedIn) showFailureToast(target.name, [...statuses.values()]);
}

/** The result appears in the command log, and a failure also in a toast. */
export function sendDeviceCommand(device: Device, request: CommandRequest): void {
  void submitCommand({
    target: device,
    devices: [device],
    request,
    createBatch: () => createDeviceCommand(device.id, request),
    fetchBatch: fetchDeviceCommand,
  });
}

export function sendGroupCommand(group: Group, members: Device[], request: CommandInput): void {
  void submitCommand({
    target: group,
    devices: members,
    request,
    createBatch: () => createGroupCommand(group.id, request),
    fetchBatch: fetchGroupCommand,
  });
}
