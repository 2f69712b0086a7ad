import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { DeleteWithUsagesSheet } from '@/features/devices/components/DeleteWithUsagesSheet';
import { DeviceRow } from '@/features/devices/components/DeviceRow';
import { UsedByCard } from '@/features/devices/components/UsedByCard';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { PagedRows } from '@/shared/components/PagedRows';
import type { Group } from '@watthall/core/groups/schemas';

import { useTargets } from '../hooks/useTargets';
import { GroupControls } from './GroupControls';
import { GroupSheet } from './GroupSheet';

const MEMBER_PAGE_SIZE = 20;

function MembersCard({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const members = useTargets().listTargetDevices(group.deviceIds);
  return (
    <Card title={t('members')}>
      <PagedRows
        items={members}
        pageSize={MEMBER_PAGE_SIZE}
        renderRow={(device) => <DeviceRow key={device.id} device={device} />}
      />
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
