import { useTranslation } from 'react-i18next';

import { COMMAND_BADGES } from '@/features/commands/components/CommandBadge';
import { sendGroupCommand } from '@/features/commands/services/sendCommand';
import { USAGE_ICONS } from '@/features/devices/icons';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Switch } from '@/shared/components/Switch';
import { useSelection } from '@/shared/hooks/useSelection';
import type { Group } from '@watthall/core/groups/schemas';

import { useGroupStatus } from '../hooks/useGroupStatus';

export function GroupRow({ group, selected }: { group: Group; selected: boolean }) {
  const { t } = useTranslation(['groups', 'devices']);
  const { selectItem } = useSelection();
  const { canOperate, members, onCount, unknownCount, isAnyOn, progress, disabled } =
    useGroupStatus(group);
  const subtitleParts = [
    t('onCount', { onCount, total: members.length }),
    unknownCount > 0 && t('unknownCount', { unknownCount }),
  ];

  return (
    <ListRow
      testID="group-row"
      icon={USAGE_ICONS.group.icon}
      tone={onCount > 0 ? 'success' : 'neutral'}
      title={group.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      selected={selected}
      onPress={() => selectItem(group.id)}
      trailing={
        progress &&
        progress.status !== 'confirmed' && (
          <Badge
            tone={COMMAND_BADGES[progress.status].tone}
            label={t(`devices:badges.${progress.status}`)}
          />
        )
      }
      control={
        canOperate &&
        unknownCount < members.length && (
          <Switch
            key={group.id}
            hideLabel
            label={group.name}
            value={isAnyOn}
            disabled={disabled}
            onChange={(isOn) => sendGroupCommand(group, members, { action: isOn ? 'on' : 'off' })}
          />
        )
      }
    />
  );
}
