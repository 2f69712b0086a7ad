import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { DeleteWithUsagesSheet } from '@/features/devices/components/DeleteWithUsagesSheet';
import { DeviceRow } from '@/features/devices/components/DeviceRow';
import { UsedByCard } from '@/features/devices/components/UsedByCard';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import type { Group } from '@watthall/core/groups/schemas';

import { useTargets } from '../hooks/useTargets';
import { GroupControls } from './GroupControls';
import { GroupSheet } from './GroupSheet';

const MEMBER_PAGE_SIZE = 20;

function MembersCard({ group }: { group: Group }) {
  const { t } = useTranslation(['groups', 'common']);
  const members = useTargets().listTargetDevices(group.deviceIds);
  const [visibleCount, setVisibleCount] = useState(MEMBER_PAGE_SIZE);
  return (
    <Card title={t('members')}>
      <View>
        {members.slice(0, visibleCount).map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </View>
      {members.length > visibleCount && (
        <Button
          label={t('common:actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + MEMBER_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function GroupDetail({ group, onDeleted }: { group: Group; onDeleted: () => void }) {
  const { t } = useTranslation('groups');
  const { canOperate, isOffline } = usePermissions();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = canOperate && (
    <>
      <IconButton
        icon="pencil"
        label={t('edit')}
        disabled={isOffline}
        onPress={() => setOpenSheet('edit')}
      />
      <IconButton
        icon="trash-outline"
        label={t('delete')}
        disabled={isOffline}
        onPress={() => setOpenSheet('delete')}
      />
    </>
  );
  return (
    <>
      <Card
        title={group.name}
        subtitle={t('groupOfDevices', { count: group.deviceIds.length })}
        actions={actions}
      >
        <GroupControls group={group} />
      </Card>
      <MembersCard group={group} />
      <UsedByCard usedId={group.id} />
      {openSheet === 'edit' && <GroupSheet group={group} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteWithUsagesSheet
          collection="groups"
          record={group}
          onClose={closeSheet}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
