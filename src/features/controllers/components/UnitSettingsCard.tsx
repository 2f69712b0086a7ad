import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { DEVICE_ICONS } from '@/features/devices/icons';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useUnitStatus } from '@/features/sensors/hooks/useUnitStatus';
import { AddUnitSheet } from '@/features/units/components/AddUnitSheet';
import { useAddUnitAction } from '@/features/units/hooks/useAddUnitAction';
import { useUnitText } from '@/features/units/hooks/useUnitText';
import { getUnitType, UNIT_TABS } from '@/features/units/unitTypes';
import { matchesSearch } from '@/lib/search';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { PagedRows } from '@/shared/components/PagedRows';
import { SearchField } from '@/shared/components/SearchField';
import { Text } from '@/shared/components/Text';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';

const PAGE_SIZE = 25;
const UNIT_ICONS = { ...DEVICE_ICONS, sensor: 'leaf', input: 'pulse' } as const;

type ControllerUnit = ControllerDetail['units'][number];

/** Orders unreachable units first, and otherwise by channel. */
function compareUnits(first: ControllerUnit, second: ControllerUnit): number {
  return Number(first.reachable) - Number(second.reachable) || first.channel - second.channel;
}

function UnitRow({ unit, settingsText }: { unit: ControllerUnit; settingsText: string }) {
  const { isLive, problem, notLiveLabel } = useUnitStatus(unit);
  return (
    <ListRow
      icon={UNIT_ICONS[getUnitType(unit)]}
      tone={isLive ? 'success' : 'neutral'}
      title={unit.name}
      subtitle={settingsText}
      trailing={
        !isLive && (
          <Badge tone={problem === 'unreachable' ? 'warning' : 'neutral'} label={notLiveLabel} />
        )
      }
      onPress={() => openLocation(unit.locationId, UNIT_TABS[unit.kind], unit.id)}
    />
  );
}

/** Each unit of the controller with its channel, type, firmware and connection. */
export function UnitSettingsCard({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation(['controllers', 'sensors', 'common']);
  const { canAdminister } = usePermissions();
  const { formatUnitType, formatDriver, formatAddress } = useUnitText();
  const addAction = useAddUnitAction('device');
  const [searchText, setSearchText] = useState('');
  const { units, locations } = controller;

  function formatSettings(unit: ControllerUnit): string {
    const { channel, firmware, connection, locationId } = unit;
    const summary = [
      formatUnitType(getUnitType(unit)),
      t('sensors:channel', { channel }),
      firmware && t('sensors:firmware', { version: firmware }),
      locations.length > 1 && locations.find(({ id }) => id === locationId)?.name,
    ]
      .filter(Boolean)
      .join(' · ');
    return connection
      ? `${summary}\n${formatDriver(connection)} · ${formatAddress(connection)}`
      : summary;
  }

  const matchingUnits = units
    .filter(
      (unit) =>
        searchText === '' || matchesSearch(`${unit.name} ${formatSettings(unit)}`, searchText),
    )
    .sort(compareUnits);

  return (
    <Card
      title={t('units.title')}
      subtitle={t('units.total', { count: units.length })}
      actions={canAdminister && <Button {...addAction.buttonProps} variant="secondary" />}
    >
      {units.length > 0 && (
        <SearchField
          label={t('common:actions.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {matchingUnits.length === 0 ? (
        <Text muted>{t(units.length === 0 ? 'units.empty' : 'common:select.noMatches')}</Text>
      ) : (
        <PagedRows
          items={matchingUnits}
          pageSize={PAGE_SIZE}
          renderRow={(unit) => (
            <UnitRow key={unit.id} unit={unit} settingsText={formatSettings(unit)} />
          )}
        />
      )}
      {addAction.sheetProps && (
        <AddUnitSheet {...addAction.sheetProps} defaultController={controller} />
      )}
    </Card>
  );
}
