import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type {
  BillSample,
  EntrySample,
  ReadingSample,
  Sample,
} from '@watthall/core/reports/responses/samples';
import { isSocialField, SOCIAL_FIELDS } from '@watthall/core/social/catalogue';

import { useSocialText } from '../../hooks/useSocialText';

function ReadingRow({ sample }: { sample: ReadingSample }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatDate, formatTime, formatDecimalInput } = useFormatters();
  const { ts, locationName, sourceName, metric, value, flag, skipped } = sample;
  const metricLabel =
    metric === 'kWh' || metric === 'kWhExport'
      ? t(`samples.registers.${metric}`)
      : t(`measurements:metrics.${metric}`);
  return (
    <ListRow
      testID="sample-row"
      title={`${formatDate(ts)} ${formatTime(ts, 'seconds')}`}
      subtitle={[locationName, sourceName, metricLabel].join(' · ')}
      trailing={
        <>
          {flag && <Badge tone={skipped ? 'warning' : 'info'} label={t(`samples.flags.${flag}`)} />}
          <Text
            variant="strong"
            muted={skipped}
          >{`${formatDecimalInput(value)} ${METRIC_FORMATS[metric].unit}`}</Text>
        </>
      }
    />
  );
}

function BillRow({ sample }: { sample: BillSample }) {
  const { t } = useTranslation('reports');
  const { formatDateRange, formatDecimalInput } = useFormatters();
  return (
    <ListRow
      testID="sample-row"
      title={formatDateRange(sample.from, sample.to)}
      subtitle={[sample.locationName, sample.reference].filter(Boolean).join(' · ')}
      trailing={
        <>
          <Badge label={t('samples.bill')} />
          <Text variant="strong">{`${formatDecimalInput(sample.kwh)} kWh`}</Text>
        </>
      }
    />
  );
}

function EntryRow({ sample }: { sample: EntrySample }) {
  const { t } = useTranslation('social');
  const { formatSocialValue } = useSocialText();
  const { indicator, locationName, year, category, value } = sample;
  const isCatalogueField = isSocialField(indicator);
  return (
    <ListRow
      testID="sample-row"
      title={isCatalogueField ? t(`fields.${indicator}`) : indicator}
      subtitle={[locationName, year, t(`categories.${category}`)].join(' · ')}
      trailing={
        <Text variant="strong">
          {formatSocialValue(value, isCatalogueField ? SOCIAL_FIELDS[indicator].unit : null)}
        </Text>
      }
    />
  );
}

export function SampleRow({ sample }: { sample: Sample }) {
  if (sample.kind === 'reading') return <ReadingRow sample={sample} />;
  return sample.kind === 'bill' ? <BillRow sample={sample} /> : <EntryRow sample={sample} />;
}
