import { useTranslation } from 'react-i18next';

import type { Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import type { IconName } from '@/shared/components/Icon';

import type { CommandStatus } from '../commandLog';
import type { DeviceStatus } from '../deviceStatus';
import { getOutputKey } from '../outputKey';

export const COMMAND_BADGES: Record<CommandStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  noResponse: { tone: 'danger', icon: 'alert-circle' },
  unconfirmed: { tone: 'warning', icon: 'warning' },
};

/** The progress or result of the latest command to a device. */
export function CommandBadge({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation(['commands', 'devices']);
  const { commandStatus, confirmedOutput } = status;
  if (!commandStatus) return null;
  const outputKey = confirmedOutput ? getOutputKey(confirmedOutput) : 'unknown';
  const label =
    commandStatus === 'pending'
      ? t(`waiting.${outputKey}`, { level: confirmedOutput?.level ?? 0 })
      : t(`devices:badges.${commandStatus}`);
  return <Badge {...COMMAND_BADGES[commandStatus]} label={label} />;
}
