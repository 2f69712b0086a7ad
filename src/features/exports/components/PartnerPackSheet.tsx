import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/features/reports/components/LocationPicker';
import { DateRangePicker } from '@/features/reports/components/PeriodPickers';
import type { ReportSettings } from '@/features/reports/services/reportSettings';
import { useFormatters } from '@/lib/format/useFormatters';
import { Columns } from '@/shared/components/Columns';
import { Select } from '@/shared/components/Select';
import { Switch } from '@/shared/components/Switch';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { STANDARD_DEFINITIONS } from '@watthall/core/health/standards';
import type { Location } from '@watthall/core/locations/schemas';

import { useFileExport } from '../hooks/useFileExport';
import { usePackProgressPct } from '../hooks/usePartnerPack';
import { downloadPartnerPack } from '../services/exports.service';
import { ExportLocaleSelect } from './ExportLocaleSelect';
import { ExportSheet } from './ExportSheet';
import { ReadinessList } from './ReadinessList';

const MIN_FIELD_WIDTH = 220;

interface PartnerPackSheetProps {
  /** Supplies the initial locations, dates and standard. */
  settings: ReportSettings;
  /** `undefined` hides the location picker. */
  selectableLocations: Location[] | undefined;
  today: string;
  onClose: () => void;
}

export function PartnerPackSheet({
  settings,
  selectableLocations,
  today,
  onClose,
}: PartnerPackSheetProps) {
  const { t } = useTranslation(['exports', 'reports', 'measurements']);
  const { standardOptions } = useMeasurementText();
  const userLocale = useFormatters().locale;
  const [locationIds, setLocationIds] = useState(settings.locationIds);
  const [range, setRange] = useState(settings.range);
  const [standard, setStandard] = useState(settings.standard);
  const [locale, setLocale] = useState(userLocale);
  const [includeRaw, setIncludeRaw] = useState(false);

  const hasLocations = locationIds === null || locationIds.length > 0;
  const query = { ...range, locationIds: locationIds?.join(','), standard };
  const fileExport = useFileExport(({ exportId, signal }) =>
    downloadPartnerPack({ ...query, locale, includeRaw: String(includeRaw), exportId }, signal),
  );
  const progressPct = usePackProgressPct(fileExport.exportId);
  const disabled = fileExport.isRunning;

  return (
    <ExportSheet
      title={t('pack.title')}
      subtitle={t('pack.explanation')}
      fileExport={fileExport}
      progressPct={progressPct}
      submitDisabled={!hasLocations}
      onClose={onClose}
    >
      <Columns minColumnWidth={MIN_FIELD_WIDTH}>
        {selectableLocations && (
          <LocationPicker
            locations={selectableLocations}
            value={locationIds}
            onChange={setLocationIds}
            error={hasLocations ? undefined : t('reports:chooseLocation')}
            disabled={disabled}
          />
        )}
        <DateRangePicker today={today} value={range} onChange={setRange} disabled={disabled} />
        <Select
          label={t('pack.standard')}
          hint={
            STANDARD_DEFINITIONS[standard].isProvisional
              ? t('measurements:provisionalHint')
              : undefined
          }
          options={standardOptions}
          value={standard}
          onChange={setStandard}
          disabled={disabled}
        />
        <ExportLocaleSelect value={locale} onChange={setLocale} disabled={disabled} />
      </Columns>
      <Switch
        label={t('pack.includeRaw')}
        hint={t('pack.includeRawHint')}
        value={includeRaw}
        onChange={setIncludeRaw}
        disabled={disabled}
      />
      {hasLocations && <ReadinessList query={query} disabled={disabled} onNavigate={onClose} />}
    </ExportSheet>
  );
}
