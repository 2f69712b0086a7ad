import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS, USAGE_ICONS } from '@/features/devices/icons';
import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { sortByName } from '@/lib/sorting';
import type { Option } from '@/shared/components/option';
import type { Device } from '@watthall/core/devices/schemas';
import { isSwitchable } from '@watthall/core/devices/types';
import { expandTargets } from '@watthall/core/groups/targets';

import { useGroups } from './useGroups';

const MAX_LISTED_NAME_COUNT = 2;

/** The groups and switchable devices of the current location. */
export function useTargets() {
  const { t } = useTranslation(['groups', 'devices']);
  const { locale } = useFormatters();
  const groups = useGroups().data ?? [];
  const devices = sortByName(
    useLive().devices.filter(({ type }) => isSwitchable(type)),
    locale,
  );

  const groupOptions = groups.map(({ id, name, deviceIds }): Option<string> => ({
    value: id,
    label: name,
    description: t('groupOfDevices', { count: deviceIds.length }),
    icon: USAGE_ICONS.group.icon,
  }));
  const deviceOptions = devices.map(({ id, name, type }): Option<string> => ({
    value: id,
    label: name,
    description: t(`devices:types.${type}`),
    icon: DEVICE_ICONS[type],
  }));
  const targetOptions = [...groupOptions, ...deviceOptions];

  /** The distinct devices of `targetIds`, with groups expanded. */
  function listTargetDevices(targetIds: string[]): Device[] {
    const deviceIds = new Set(expandTargets(targetIds, groups));
    return devices.filter(({ id }) => deviceIds.has(id));
  }

  /** The options of `targetIds`, groups first. */
  function listTargetOptions(targetIds: string[]): Option<string>[] {
    const ids = new Set(targetIds);
    return targetOptions.filter(({ value }) => ids.has(value));
  }

  /** For example "Open office, Stairs and 3 more"; empty without targets. */
  function describeTargets(targetIds: string[]): string {
    const labels = listTargetOptions(targetIds).map(({ label }) => label);
    const names = labels.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const remainingCount = labels.length - MAX_LISTED_NAME_COUNT;
    return remainingCount > 0 ? t('namesAndMore', { names, count: remainingCount }) : names;
  }

  return { deviceOptions, targetOptions, listTargetDevices, listTargetOptions, describeTargets };
}
