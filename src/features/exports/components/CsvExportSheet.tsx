import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportText } from '@/features/reports/hooks/useReportText';
import { buildReportQuery, type ReportSettings } from '@/features/reports/services/reportSettings';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Location } from '@watthall/core/locations/schemas';

import { useFileExport } from '../hooks/useFileExport';
import { downloadCsv } from '../services/exports.service';
import { ExportLocaleSelect } from './ExportLocaleSelect';
import { ExportSheet } from './ExportSheet';

interface CsvExportSheetProps {
  settings: ReportSettings;
  /** The locations that `settings` selects. */
  locations: Location[];
  onClose: () => void;
}

export function CsvExportSheet({ settings, locations, onClose }: CsvExportSheetProps) {
  const { t } = useTranslation('exports');
  const { describeReport } = useReportText();
  const userLocale = useFormatters().locale;
  const [locale, setLocale] = useState(userLocale);
  const fileExport = useFileExport(({ signal }) =>
    downloadCsv(settings.kind, { ...buildReportQuery(settings), locale }, signal),
  );
  return (
    <ExportSheet
      size="small"
      title={t('csv.title')}
      subtitle={describeReport(settings, locations)}
      fileExport={fileExport}
      onClose={onClose}
    >
      <ExportLocaleSelect value={locale} onChange={setLocale} disabled={fileExport.isRunning} />
    </ExportSheet>
  );
}
