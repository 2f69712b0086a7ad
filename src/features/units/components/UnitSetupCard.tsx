import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { DeleteWithUsagesSheet } from '@/features/devices/components/DeleteWithUsagesSheet';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { useSelection } from '@/shared/hooks/useSelection';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { useUnitText } from '../hooks/useUnitText';
import type { EditableUnit } from '../services/unitForm';
import { getUnitKind, UNIT_COLLECTIONS } from '../unitTypes';
import { EditUnitSheet } from './EditUnitSheet';

/** The type and connection of a device, sensor or input. Admins edit or delete the unit here. */
export function UnitSetupCard({ unit, type }: { unit: EditableUnit; type: UnitType }) {
  const { t } = useTranslation(['units', 'sensors']);
  const { canAdminister, isOffline } = usePermissions();
  const { replaceSelection } = useSelection();
  const { formatUnitType, formatDriver, formatAddress } = useUnitText();
  const [sheetName, setSheetName] = useState<'edit' | 'delete' | null>(null);
  const { connection, countsInTotal } = unit;
  const kind = getUnitKind(type);
  const typeText =
    type === 'meter'
      ? t(countsInTotal ? 'setup.countedMeter' : 'setup.subMeter')
      : formatUnitType(type);

  function closeEditSheet() {
    // Without a selection the detail shows the first unit by name, which a rename can change.
    replaceSelection(unit.id);
    setSheetName(null);
  }

  const actions = canAdminister && (
    <>
      <IconButton
        icon="pencil"
        label={t(`edit.${kind}`)}
        disabled={isOffline}
        onPress={() => setSheetName('edit')}
      />
      <IconButton
        icon="trash-outline"
        label={t(`delete.${kind}`)}
        disabled={isOffline}
        onPress={() => setSheetName('delete')}
      />
    </>
  );
  return (
    <Card title={t('setup.title')} subtitle={typeText} actions={actions}>
      <ListRow
        icon={connection ? 'link' : 'unlink'}
        title={connection ? formatDriver(connection) : t('sensors:status.notConnected')}
        subtitle={connection ? formatAddress(connection) : undefined}
      />
      {sheetName === 'edit' && <EditUnitSheet unit={unit} type={type} onClose={closeEditSheet} />}
      {sheetName === 'delete' && (
        <DeleteWithUsagesSheet
          collection={UNIT_COLLECTIONS[kind]}
          record={unit}
          onClose={() => setSheetName(null)}
          onDeleted={() => replaceSelection(null)}
        />
      )}
    </Card>
  );
}
