import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { StatTile } from '@/shared/components/StatTile';
import { useLayout } from '@/shared/hooks/useLayout';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { LOW_COVERAGE_PCT } from '@watthall/core/exports/schemas';
import type { Live } from '@watthall/core/live/schemas';

import { hasCountedMeter, isPowerLive } from '../liveFigures';

function getMissingValueKey(live: Live) {
  if (hasCountedMeter(live)) return 'noReadings';
  return live.devices.some(({ type }) => type === 'meter') ? 'noCountedMeter' : 'noMeter';
}

export function PowerTile() {
  const { t } = useTranslation(['overview', 'measurements']);
  const { formatAge, formatNearbyTime } = useFormatters();
  const { formatMetricNumber } = useMeasurementText();
  const live = useLive();
  const { powerKw, powerUpdatedAt, localTime } = live;

  if (powerKw === null) {
    return (
      <StatTile
        testID="power-tile"
        label={t('tiles.power')}
        value={MISSING_VALUE}
        caption={t(`tiles.${getMissingValueKey(live)}`)}
      />
    );
  }

  const figure = { testID: 'power-tile', value: formatMetricNumber('kW', powerKw), unit: 'kW' };
  if (!isPowerLive(live)) {
    const time = formatNearbyTime(powerUpdatedAt, localTime);
    const caption = live.powerStale
      ? t('measurements:notLive', { time })
      : t('tiles.measuredAt', { time });
    return <StatTile {...figure} stale label={t('tiles.power')} caption={caption} />;
  }

  const updatedText = t('measurements:updated', { age: formatAge(powerUpdatedAt, localTime) });
  return (
    <StatTile
      {...figure}
      label={t('tiles.powerNow')}
      caption={powerKw < 0 ? `${t('tiles.exporting')} · ${updatedText}` : updatedText}
    />
  );
}

export function TodayTile() {
  const { t } = useTranslation('overview');
  const { formatPercent } = useFormatters();
  const { formatMetricNumber, formatReading } = useMeasurementText();
  const { isPhone } = useLayout();
  const live = useLive();
  const { todayKwh, todayClosedKwh, todayCoveragePct, utilizationPct } = live;

  const captions: string[] = [];
  const showsUtilization = isPhone && utilizationPct !== null;
  if (todayKwh === null) captions.push(t(`tiles.${getMissingValueKey(live)}`));
  else if (!showsUtilization)
    captions.push(t('tiles.closedEnergy', { energy: formatReading('kWh', todayClosedKwh) }));
  if (showsUtilization)
    captions.push(t('tiles.utilizationValue', { value: formatPercent(utilizationPct) }));
  if (todayKwh !== null && todayCoveragePct !== null && todayCoveragePct < LOW_COVERAGE_PCT) {
    captions.push(t('tiles.coverage', { coverage: formatPercent(todayCoveragePct) }));
  }

  return (
    <StatTile
      testID="today-tile"
      label={t('tiles.today')}
      value={formatMetricNumber('kWh', todayKwh)}
      unit={todayKwh === null ? undefined : 'kWh'}
      caption={captions.join(isPhone ? '\n' : ' · ')}
      stale={live.isStale}
    />
  );
}
