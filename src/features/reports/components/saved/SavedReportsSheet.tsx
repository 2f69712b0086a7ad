import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Sheet } from '@/shared/components/Sheet';
import type { Location } from '@watthall/core/locations/schemas';
import type { SavedReport } from '@watthall/core/reports/schemas';

import { useSavedReports } from '../../hooks/useSavedReports';
import { restoreSettings, type ReportSettings } from '../../services/reportSettings';
import { SavedReportRow } from './SavedReportRow';
import { SaveReportSheet } from './SaveReportSheet';

interface SavedReportsSheetProps {
  /** `undefined` while the report on screen is incomplete and cannot be saved. */
  currentSettings: ReportSettings | undefined;
  locations: Location[];
  /** Lists only the reports of exactly this location. */
  fixedLocationId: string | undefined;
  today: string;
  onOpenReport: (settings: ReportSettings) => void;
  onClose: () => void;
}

export function SavedReportsSheet({
  currentSettings,
  locations,
  fixedLocationId,
  today,
  onOpenReport,
  onClose,
}: SavedReportsSheetProps) {
  const { t } = useTranslation('reports');
  const { canOperate, isOffline } = usePermissions();
  const query = useSavedReports();
  const [isSaving, setIsSaving] = useState(false);
  const reports = (query.data ?? []).filter(
    ({ locationIds }) =>
      !fixedLocationId || (locationIds?.length === 1 && locationIds[0] === fixedLocationId),
  );

  function openReport(report: SavedReport) {
    onOpenReport(restoreSettings(report, today));
    onClose();
  }

  return (
    <Sheet
      title={t('saved.title')}
      subtitle={t('saved.sharedHint')}
      onClose={onClose}
      footer={
        canOperate && (
          <Button
            variant="primary"
            icon="bookmark-outline"
            label={t('saved.saveCurrent')}
            disabled={isOffline || !currentSettings}
            onPress={() => setIsSaving(true)}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {() =>
          reports.length === 0 ? (
            <EmptyState
              icon="bookmark"
              title={t('saved.empty')}
              message={t(canOperate ? 'saved.emptyHint' : 'saved.emptyViewerHint')}
            />
          ) : (
            <View>
              {reports.map((report) => (
                <SavedReportRow
                  key={report.id}
                  report={report}
                  locations={locations}
                  onPress={() => openReport(report)}
                />
              ))}
            </View>
          )
        }
      </QueryBoundary>
      {isSaving && currentSettings && (
        <SaveReportSheet
          settings={currentSettings}
          savedReports={reports}
          today={today}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Sheet>
  );
}
