import { useTranslation } from 'react-i18next';

import { USAGE_ICONS } from '@/features/devices/icons';
import { useGroups } from '@/features/groups/hooks/useGroups';
import { useTargets } from '@/features/groups/hooks/useTargets';
import { Badge } from '@/shared/components/Badge';

const MAX_BADGE_COUNT = 4;

export function TargetBadges({ targetIds, showsAll }: { targetIds: string[]; showsAll?: boolean }) {
  const { t } = useTranslation('schedules');
  const groups = useGroups().data ?? [];
  const targets = useTargets().listTargetOptions(targetIds);
  const visibleTargets = showsAll ? targets : targets.slice(0, MAX_BADGE_COUNT);
  const remainingCount = targets.length - visibleTargets.length;
  return (
    <>
      {visibleTargets.map(({ value, label }) => {
        const group = groups.find(({ id }) => id === value);
        if (!group) return <Badge key={value} label={label} />;
        return (
          <Badge
            key={value}
            icon={USAGE_ICONS.group.icon}
            label={`${label} · ${group.deviceIds.length}`}
          />
        );
      })}
      {remainingCount > 0 && <Badge label={t('moreTargets', { remainingCount })} />}
    </>
  );
}
