import {
  isEntryCurrent,
  useCommandLog,
  type CommandStatus,
  type LogEntry,
} from '@/features/commands/commandLog';
import { useControlState } from '@/features/commands/hooks/useControlState';
import { useLive } from '@/features/live/hooks/useLive';
import type { Device } from '@watthall/core/devices/schemas';
import type { Group } from '@watthall/core/groups/schemas';

export interface GroupProgress {
  status: CommandStatus;
  confirmedCount: number;
  total: number;
  /** The names of the members that did not respond. */
  failedNames: string[];
}

/** The first of these that any member has is the status of the whole command. */
const INCOMPLETE_STATUSES: CommandStatus[] = ['pending', 'unconfirmed', 'noResponse'];

function getProgress({ resultsByDeviceId }: LogEntry, members: Device[]): GroupProgress {
  const statuses = [...resultsByDeviceId.values()].map(({ status }) => status);
  return {
    status: INCOMPLETE_STATUSES.find((status) => statuses.includes(status)) ?? 'confirmed',
    confirmedCount: statuses.filter((status) => status === 'confirmed').length,
    total: statuses.length,
    failedNames: members
      .filter(({ id }) => resultsByDeviceId.get(id)?.status === 'noResponse')
      .map(({ name }) => name),
  };
}

export function useGroupStatus(group: Group) {
  const { devices, localTime } = useLive();
  const { canOperate, getStatus, acceptsCommands } = useControlState();
  const entry = useCommandLog(({ entries }) =>
    entries.filter(({ targetId }) => targetId === group.id).at(-1),
  );

  const memberIds = new Set(group.deviceIds);
  const members = devices.filter(({ id }) => memberIds.has(id));
  const statuses = members.map(getStatus);
  const isRecent = entry !== undefined && isEntryCurrent(entry, Date.parse(localTime));

  return {
    canOperate,
    members,
    heldMembers: members.filter((_member, index) => statuses[index]?.causeKind === 'hold'),
    onCount: statuses.filter(({ confirmedOutput }) => confirmedOutput?.state === 'on').length,
    unknownCount: statuses.filter(({ confirmedOutput }) => !confirmedOutput).length,
    /** These two include pending requests, for the position of the switch and the slider. */
    isAnyOn: statuses.some(({ displayedOutput }) => displayedOutput?.state === 'on'),
    highestLevel: Math.max(
      0,
      ...statuses.map(({ displayedOutput }) => displayedOutput?.level ?? 0),
    ),
    progress: isRecent ? getProgress(entry, members) : undefined,
    disabled: !members.some(acceptsCommands),
  };
}
