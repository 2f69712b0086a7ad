import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { StatTile } from '@/shared/components/StatTile';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { isSwitchable } from '@watthall/core/devices/types';

import { LinkedTile } from './LinkedTile';

/** Less than this would be displayed as 0.0 h. */
const MIN_DISPLAYED_HOURS = 0.05;

function useClosedOnHoursText(): string | null {
  const { formatNumber } = useFormatters();
  const { closedOnHours } = useLive();
  if (closedOnHours === null || closedOnHours < MIN_DISPLAYED_HOURS) return null;
  return formatNumber(closedOnHours, closedOnHours < 10 ? 1 : 0);
}

export function UtilizationTile() {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormatters();
  const { utilizationPct, devices, isOpen, isStale } = useLive();
  const hours = useClosedOnHoursText();
  const tileProps = { testID: 'utilization-tile', label: t('tiles.utilization') };

  if (!devices.some(({ type }) => isSwitchable(type))) {
    return <StatTile {...tileProps} value={MISSING_VALUE} caption={t('tiles.noDevices')} />;
  }

  function getCaption(): string {
    const closedOnText = hours && t('tiles.closedOnTime', { hours });
    if (utilizationPct === null)
      return closedOnText ?? (isOpen ? t('tiles.noReadings') : t('tiles.noOpenHours'));
    return closedOnText
      ? `${t('tiles.ofOpenHours')} · ${closedOnText}`
      : t('tiles.ofOpenHoursToday');
  }

  return (
    <LinkedTile
      {...tileProps}
      tab="schedules"
      linkLabel={t('tiles.openSchedules')}
      value={formatNumber(utilizationPct, 0)}
      unit={utilizationPct === null ? undefined : '%'}
      caption={getCaption()}
      stale={isStale}
    />
  );
}

/** For phones, where the tile for today shows the utilization in place of these figures. */
export function WhileClosedTile() {
  const { t } = useTranslation('overview');
  const { formatMetricNumber } = useMeasurementText();
  const { todayClosedKwh, isStale } = useLive();
  const hours = useClosedOnHoursText();
  return (
    <LinkedTile
      testID="while-closed-tile"
      tab="schedules"
      linkLabel={t('tiles.openSchedules')}
      label={t('tiles.whileClosed')}
      value={formatMetricNumber('kWh', todayClosedKwh)}
      unit={todayClosedKwh === null ? undefined : 'kWh'}
      caption={hours ? t('tiles.devicesOn', { hours }) : t('tiles.soFarToday')}
      stale={isStale}
    />
  );
}
