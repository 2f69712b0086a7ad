import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { listLimits, type Limit } from '@watthall/core/health/limits';
import type { Standard } from '@watthall/core/health/standards';
import type { Location } from '@watthall/core/locations/schemas';

export function LimitsCard({ standard, locations }: { standard: Standard; locations: Location[] }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatBandRange, formatReading } = useMeasurementText();
  // The outdoor level differs by location. With 0, a relative limit holds only its offset.
  const limits = listLimits(standard, 0);
  const notes = [...new Set(limits.flatMap(({ note }) => note ?? []))];
  const outdoorLevels = locations.map(
    ({ name, outdoorCo2Ppm }) => `${name} ${formatReading('co2', outdoorCo2Ppm)}`,
  );

  function createBandColumn(band: 'good' | 'moderate'): Column<Limit> {
    return {
      key: band,
      title: t(`measurements:bands.${band}`),
      minWidth: 180,
      renderCell: (limit) => (
        <>
          <Text variant={limit[band].origin === 'standard' ? 'strong' : 'body'}>
            {limit.isAboveOutdoor
              ? t('health.aboveOutdoor', { offset: formatReading(limit.metric, limit[band].max) })
              : `${formatBandRange(limit[band])} ${METRIC_FORMATS[limit.metric].unit}`}
          </Text>
          <Text variant="caption">{t(`measurements:origins.${limit[band].origin}`)}</Text>
        </>
      ),
    };
  }

  const columns: Column<Limit>[] = [
    {
      key: 'metric',
      title: t('columns.metric'),
      minWidth: 120,
      renderCell: ({ metric }) => t(`measurements:metrics.${metric}`),
    },
    createBandColumn('good'),
    createBandColumn('moderate'),
    {
      key: 'window',
      title: t('columns.window'),
      minWidth: 160,
      renderCell: ({ window }) => t(`measurements:windows.${window}`),
    },
  ];

  return (
    <Card title={t('health.limits')} subtitle={t('health.limitsHint')}>
      <DataTable
        label={t('health.limits')}
        columns={columns}
        rows={limits}
        getRowKey={(limit) => limit.metric}
      />
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {t(`measurements:notes.${note}`)}
        </Text>
      ))}
      {limits.some(({ isAboveOutdoor }) => isAboveOutdoor) && (
        <Text variant="caption">
          {t('health.outdoorLevels', { levels: outdoorLevels.join(', ') })}
        </Text>
      )}
    </Card>
  );
}
