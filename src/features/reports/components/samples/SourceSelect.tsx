import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchLive } from '@/features/live/services/live.service';
import { queryKeys } from '@/lib/queryKeys';
import { Select } from '@/shared/components/Select';
import type { ReportKind } from '@watthall/core/reports/schemas';

import { ALL_OPTION } from '../../services/sampleFilter';

interface SourceSelectProps {
  kind: ReportKind;
  locationId: string;
  value: string;
  onChange: (sourceId: string) => void;
}

/** Chooses among the location's counted meters and sensors that a report of `kind` uses. */
export function SourceSelect({ kind, locationId, value, onChange }: SourceSelectProps) {
  const { t } = useTranslation('reports');
  const { data: sources = [] } = useQuery({
    queryKey: queryKeys.reports.list('sources', locationId),
    queryFn: ({ signal }) => fetchLive(locationId, signal),
    select: ({ devices, sensors }): { id: string; name: string }[] => {
      const meters = devices.filter(({ countsInTotal }) => countsInTotal);
      if (kind === 'custom') return [...meters, ...sensors];
      return kind === 'health' ? sensors : meters;
    },
    meta: { persist: false },
  });
  return (
    <Select
      hideLabel
      label={t('samples.source')}
      options={[
        { value: ALL_OPTION, label: t('samples.allSources') },
        ...sources.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
