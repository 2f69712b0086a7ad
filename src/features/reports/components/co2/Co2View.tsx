import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import type { Column } from '@/shared/components/DataTable';
import { Notice } from '@/shared/components/Notice';
import { StatTile } from '@/shared/components/StatTile';
import type { Co2Sum } from '@watthall/core/reports/responses/co2';

import { useFigureColumns } from '../../hooks/useFigureColumns';
import { useReportText } from '../../hooks/useReportText';
import { CardPair, cardPairStyles } from '../CardPair';
import { CoverageTile } from '../CoverageTile';
import { EnergyOriginCard } from '../EnergyOriginCard';
import { GapNotices } from '../GapNotices';
import { LocationTable } from '../LocationTable';
import { MissingLocationsNotice } from '../MissingLocationsNotice';
import type { ReportViewProps } from '../reportViewProps';
import { CalculationCard, SourcesCard } from './Co2Tables';
import { MonthlyCo2Card } from './MonthlyCo2Card';

export function Co2View({ report }: ReportViewProps<'co2'>) {
  const { t } = useTranslation(['reports', 'energyMix']);
  const { canOperate } = usePermissions();
  const { formatNumber } = useFormatters();
  const { formatAmount } = useReportText();
  const { createFigureColumn, coverageColumn, originColumns } = useFigureColumns();
  const { total } = report;
  const locationsWithoutMix = total.missingLocations.filter(({ reason }) => reason === 'noMix');
  const locationsWithoutEnergy = total.missingLocations.filter(
    ({ reason }) => reason === 'noEnergy',
  );

  const emissionColumns: Column<Co2Sum>[] = [
    createFigureColumn('co2Kg', t('columns.co2Kg')),
    createFigureColumn('scope1Kg', t('co2.scopes.scope1Kg')),
    createFigureColumn('scope2Kg', t('co2.scopes.scope2Kg')),
    createFigureColumn('unscopedKg', t('co2.scopes.unscopedKg')),
    coverageColumn,
  ];
  const energyColumns: Column<Co2Sum>[] = [
    createFigureColumn('kwh', t('columns.totalKwh')),
    ...originColumns,
    createFigureColumn('kgCO2PerKWh', t('columns.meanFactor'), (factor) => formatNumber(factor, 3)),
  ];
  const energyTable = { columns: energyColumns, rows: report.locations, total };
  const hasMultipleLocations = report.locations.length > 1;
  const notices = (
    <>
      <MissingLocationsNotice reason="noEnergy" locations={locationsWithoutEnergy} />
      <GapNotices report={report} />
    </>
  );

  return (
    <>
      {locationsWithoutMix.map(({ locationId, locationName }) => (
        <Notice
          key={locationId}
          tone="warning"
          action={
            canOperate
              ? {
                  label: t('energyMix:add'),
                  onPress: () => openLocation(locationId, 'settings', 'energyMix'),
                }
              : undefined
          }
        >
          {t(canOperate ? 'missing.noMix' : 'missing.noMixForViewer', { name: locationName })}
        </Notice>
      ))}
      <Columns>
        <StatTile
          testID="co2-total"
          label={t('co2.footprint')}
          value={formatAmount(total.co2Kg)}
          unit="kg"
          caption={t('co2.electricityOnly')}
        />
        <StatTile
          label={t('co2.scopes.scope1Kg')}
          value={formatAmount(total.scope1Kg)}
          unit="kg"
          caption={t('co2.scope1Hint')}
        />
        <StatTile
          label={t('co2.scopes.scope2Kg')}
          value={formatAmount(total.scope2Kg)}
          unit="kg"
          caption={t('co2.scope2Hint')}
        />
        <CoverageTile coveragePct={total.coveragePct} caption={t('coverage.ofPeriod')} />
      </Columns>
      <CardPair>
        <MonthlyCo2Card report={report} />
        {hasMultipleLocations ? (
          <Card title={t('byLocation')} style={cardPairStyles.wide}>
            <LocationTable
              label={t('byLocation')}
              columns={emissionColumns}
              rows={report.locations}
              total={total}
            />
            {notices}
          </Card>
        ) : (
          <EnergyOriginCard {...energyTable} style={cardPairStyles.wide}>
            {notices}
          </EnergyOriginCard>
        )}
      </CardPair>
      {report.sources.length > 0 && <SourcesCard sources={report.sources} />}
      {hasMultipleLocations && <EnergyOriginCard {...energyTable} />}
      {total.co2Kg !== null && <CalculationCard rows={report.rows} />}
    </>
  );
}
