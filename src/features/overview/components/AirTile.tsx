import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { StatTile } from '@/shared/components/StatTile';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { getLimit, rateValue } from '@watthall/core/health/limits';

import { findHighestCo2 } from '../liveFigures';
import { LinkedTile } from './LinkedTile';

export function AirTile() {
  const { t } = useTranslation(['overview', 'measurements']);
  const { formatNearbyTime } = useFormatters();
  const { formatMetricNumber } = useMeasurementText();
  const { outdoorCo2Ppm } = useCurrentLocation();
  const { sensors, localTime, isStale } = useLive();
  const tileProps = { testID: 'air-tile', label: t('tiles.air') };
  const highest = findHighestCo2(sensors);

  if (!highest) {
    return (
      <StatTile
        {...tileProps}
        value={MISSING_VALUE}
        caption={sensors.length === 0 ? t('tiles.noSensor') : t('tiles.noCo2Readings')}
      />
    );
  }

  const { sensor, co2Ppm } = highest;

  function getCaption(): string {
    const time = formatNearbyTime(sensor.lastSeen, localTime);
    if (!sensor.reachable) return t('measurements:notLive', { time });
    if (isStale) return `${t('tiles.measuredAt', { time })} · ${sensor.name}`;
    const limit = getLimit('default', 'co2', outdoorCo2Ppm);
    const bandText = limit && t(`tiles.bands.${rateValue(co2Ppm, limit)}`);
    return [t('tiles.highest', { name: sensor.name }), bandText].filter(Boolean).join(' · ');
  }

  return (
    <LinkedTile
      {...tileProps}
      tab="sensors"
      selectedId={sensor.id}
      linkLabel={t('tiles.openSensor')}
      value={formatMetricNumber('co2', co2Ppm)}
      unit="ppm CO₂"
      caption={getCaption()}
      stale={isStale || !sensor.reachable}
    />
  );
}
