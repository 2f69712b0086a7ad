import { memo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CsvExportSheet } from '@/features/exports/components/CsvExportSheet';
import { PartnerPackSheet } from '@/features/exports/components/PartnerPackSheet';
import { usePartnerPackRoute } from '@/features/exports/hooks/usePartnerPackRoute';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { IconButton } from '@/shared/components/IconButton';
import type { PageProps } from '@/shared/components/Page';
import { Row } from '@/shared/components/Row';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Location } from '@watthall/core/locations/schemas';

import { useReportSettings } from '../hooks/useReportSettings';
import { selectLocations } from '../services/reportSettings';
import { ReportContent } from './ReportContent';
import { ReportFilters } from './ReportFilters';
import { SamplesSheet } from './samples/SamplesSheet';
import { SavedReportsSheet } from './saved/SavedReportsSheet';

/** A location's header also holds the back button and the controller badge. */
const FULL_LOCATION_HEADER_WIDTH = 1150;

interface ReportsWorkspaceProps {
  PageComponent: ComponentType<Pick<PageProps, 'actions' | 'children'>>;
  locations: Location[];
  /** Restricts every report to this location. */
  fixedLocationId?: string;
  today: string;
}

/** Memoized, since a location's screen renders again on every live poll. */
export const ReportsWorkspace = memo(function ReportsWorkspace({
  PageComponent,
  locations,
  fixedLocationId,
  today,
}: ReportsWorkspaceProps) {
  const { t } = useTranslation(['reports', 'exports']);
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const { settings, updateSettings } = useReportSettings(
    fixedLocationId ? [fixedLocationId] : null,
    today,
  );
  const { isPackOpen, openPack, closePack } = usePartnerPackRoute();
  const [openSheet, setOpenSheet] = useState<'saved' | 'samples' | 'csv' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const selectedLocations = selectLocations(locations, settings.locationIds);
  const hasLocations = selectedLocations.length > 0;
  const isComplete = hasLocations && (settings.kind !== 'custom' || settings.metrics.length > 0);
  const hasCompactHeader = fixedLocationId !== undefined && width < FULL_LOCATION_HEADER_WIDTH;

  const reportActions = (
    <Row>
      <IconButton
        icon="bookmark-outline"
        label={t('saved.title')}
        onPress={() => setOpenSheet('saved')}
      />
      <HeaderAction
        variant="secondary"
        icon="list-outline"
        label={t('samples.open')}
        disabled={isOffline || !isComplete}
        onPress={() => setOpenSheet('samples')}
      />
      <HeaderAction
        variant="secondary"
        icon="download-outline"
        label={t('exports:csv.title')}
        disabled={isOffline || !isComplete}
        onPress={() => setOpenSheet('csv')}
      />
    </Row>
  );

  return (
    <PageComponent
      actions={
        <>
          {!hasCompactHeader && reportActions}
          <HeaderAction
            icon="share-outline"
            label={t('exports:pack.title')}
            disabled={isOffline}
            onPress={openPack}
          />
        </>
      }
    >
      <ReportFilters
        settings={settings}
        onChange={updateSettings}
        today={today}
        selectableLocations={fixedLocationId ? undefined : locations}
      >
        {hasCompactHeader && reportActions}
      </ReportFilters>
      {isComplete ? (
        <ReportContent
          kind={settings.kind}
          settings={settings}
          locations={selectedLocations}
          onExport={() => setOpenSheet('csv')}
        />
      ) : (
        <EmptyState icon="options" title={t(hasLocations ? 'chooseMetric' : 'chooseLocation')} />
      )}
      {openSheet === 'saved' && (
        <SavedReportsSheet
          currentSettings={isComplete ? settings : undefined}
          locations={locations}
          fixedLocationId={fixedLocationId}
          today={today}
          onOpenReport={updateSettings}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'samples' && (
        <SamplesSheet settings={settings} locations={selectedLocations} onClose={closeSheet} />
      )}
      {openSheet === 'csv' && (
        <CsvExportSheet settings={settings} locations={selectedLocations} onClose={closeSheet} />
      )}
      {isPackOpen && (
        <PartnerPackSheet
          settings={settings}
          selectableLocations={fixedLocationId ? undefined : locations}
          today={today}
          onClose={closePack}
        />
      )}
    </PageComponent>
  );
});
