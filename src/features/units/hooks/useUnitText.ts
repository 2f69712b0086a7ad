import { useTranslation } from 'react-i18next';

import type { Connection } from '@watthall/core/units/connection';
import type { UnitType } from '@watthall/core/units/connectionCheck';

export function useUnitText() {
  const { t } = useTranslation(['units', 'devices', 'measurements']);

  function formatUnitType(type: UnitType): string {
    return type === 'sensor' || type === 'input' ? t(`kinds.${type}`) : t(`devices:types.${type}`);
  }

  function formatDriver(connection: Connection): string {
    return t(`drivers.${connection.driver}`);
  }

  /** Where the driver finds the hardware: its Zigbee name, or its Modbus address and registers. */
  function formatAddress(connection: Connection): string {
    if (connection.driver === 'zigbee2mqtt') {
      return [connection.name, connection.endpoint].filter(Boolean).join(' · ');
    }
    const { host, port, unitId, profile } = connection;
    const address = t('modbus.summary', { host, port, unitId });
    if (profile === 'sdm630') return `${address} · ${t('modbus.profiles.sdm630')}`;
    const registerLines = profile.map(
      (register) =>
        `${t(`measurements:metrics.${register.metric}`)}: ${t(`registers.tables.${register.table}`)} ${register.address}`,
    );
    return [address, ...registerLines].join('\n');
  }

  return { formatUnitType, formatDriver, formatAddress };
}
