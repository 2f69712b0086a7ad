import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { DeleteWithUsagesSheet } from '@/features/devices/components/DeleteWithUsagesSheet';
import { IconButton } from '@/shared/components/IconButton';
import { useSelection } from '@/shared/hooks/useSelection';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import type { EditableUnit } from '../services/unitForm';
import { getUnitKind, UNIT_COLLECTIONS } from '../unitTypes';
import { EditUnitSheet } from './EditUnitSheet';

type SheetName = 'edit' | 'delete';

/** The edit and delete buttons of a device, sensor or input, for admins only. */
export function UnitActions({ unit, type }: { unit: EditableUnit; type: UnitType }) {
  const { t } = useTranslation('units');
  const { canAdminister, isOffline } = usePermissions();
  const { replaceSelection } = useSelection();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const kind = getUnitKind(type);

  function closeEditSheet() {
    // Without a selection the detail shows the first unit by name, which a rename can change.
    replaceSelection(unit.id);
    setSheetName(null);
  }

  if (!canAdminister) return null;
  return (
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
      {sheetName === 'edit' && <EditUnitSheet unit={unit} type={type} onClose={closeEditSheet} />}
      {sheetName === 'delete' && (
        <DeleteWithUsagesSheet
          collection={UNIT_COLLECTIONS[kind]}
          record={unit}
          onClose={() => setSheetName(null)}
          onDeleted={() => replaceSelection(null)}
        />
      )}
    </>
  );
}
