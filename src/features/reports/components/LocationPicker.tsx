import { useTranslation } from 'react-i18next';

import type { CommonFieldProps } from '@/shared/components/Field';
import { MultiSelect } from '@/shared/components/MultiSelect';
import type { Location } from '@watthall/core/locations/schemas';

import { useReportText } from '../hooks/useReportText';
import { selectLocations } from '../services/reportSettings';

interface LocationPickerProps extends Omit<CommonFieldProps, 'label'> {
  locations: Location[];
  /** `null` selects all locations. */
  value: string[] | null;
  onChange: (locationIds: string[] | null) => void;
}

export function LocationPicker({ locations, value, onChange, ...fieldProps }: LocationPickerProps) {
  const { t } = useTranslation('reports');
  const { summarizeLocations } = useReportText();
  const selectedLocations = selectLocations(locations, value);
  return (
    <MultiSelect
      {...fieldProps}
      label={t('locations')}
      options={locations.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedLocations.map(({ id }) => id)}
      summary={summarizeLocations(selectedLocations)}
      onChange={(ids) => onChange(ids.length === locations.length ? null : ids)}
    />
  );
}
