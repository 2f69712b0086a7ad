import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { DateField } from '@/shared/components/DateField';
import { Row } from '@/shared/components/Row';
import { Select } from '@/shared/components/Select';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import type { Location } from '@watthall/core/locations/schemas';

import { useReportText } from '../../hooks/useReportText';
import type { ReportSettings } from '../../services/reportSettings';
import { ALL_OPTION, buildSampleRequest, type SampleFilter } from '../../services/sampleFilter';
import { SampleList } from './SampleList';
import { SourceSelect } from './SourceSelect';

interface SamplesSheetProps {
  settings: ReportSettings;
  /** The locations that `settings` selects. */
  locations: Location[];
  onClose: () => void;
}

export function SamplesSheet({ settings, locations, onClose }: SamplesSheetProps) {
  const { t } = useTranslation('reports');
  const { describeReport } = useReportText();
  const { kind, range } = settings;
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  const [filter, setFilter] = useState<SampleFilter>({
    locationId: onlyLocation?.id ?? ALL_OPTION,
    sourceId: ALL_OPTION,
    startDate: range.from,
    flaggedOnly: false,
  });
  const updateFilter = (changes: Partial<SampleFilter>) => setFilter({ ...filter, ...changes });

  return (
    <Sheet
      size="large"
      scroll={false}
      title={t('samples.title')}
      subtitle={describeReport(settings, locations)}
      onClose={onClose}
    >
      <Row>
        {!onlyLocation && (
          <Select
            hideLabel
            label={t('columns.location')}
            options={[
              { value: ALL_OPTION, label: t('allLocations') },
              ...locations.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.locationId}
            onChange={(locationId) => updateFilter({ locationId, sourceId: ALL_OPTION })}
          />
        )}
        {kind !== 'social' && (
          <>
            {filter.locationId !== ALL_OPTION && (
              <SourceSelect
                kind={kind}
                locationId={filter.locationId}
                value={filter.sourceId}
                onChange={(sourceId) => updateFilter({ sourceId })}
              />
            )}
            <Chip
              label={t('samples.flaggedOnly')}
              icon="flag-outline"
              selected={filter.flaggedOnly}
              onPress={() => updateFilter({ flaggedOnly: !filter.flaggedOnly })}
            />
            <Row>
              <Text aria-hidden muted>
                {t('samples.startDate')}
              </Text>
              <DateField
                hideLabel
                label={t('samples.startDate')}
                minDate={range.from}
                maxDate={range.to}
                value={filter.startDate}
                onChange={(startDate) => updateFilter({ startDate })}
              />
            </Row>
          </>
        )}
      </Row>
      <SampleList
        {...buildSampleRequest(settings, filter)}
        emptyMessage={t(filter.flaggedOnly ? 'samples.noFlaggedHint' : 'samples.emptyHint')}
      />
    </Sheet>
  );
}
