import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';

import { CardPair, cardPairStyles } from '../CardPair';
import { GapNotices } from '../GapNotices';
import { MissingLocationsNotice } from '../MissingLocationsNotice';
import type { ReportViewProps } from '../reportViewProps';
import { EnergyDetailCard } from './EnergyDetailCard';
import { MonthlyEnergyCard } from './MonthlyEnergyCard';
import { MonthComparisonTable, SameDaysTable } from './ScorecardTables';
import { ScorecardTiles } from './ScorecardTiles';

export function ScorecardView({ report }: ReportViewProps<'scorecard'>) {
  const { t } = useTranslation('reports');
  const hasMultipleLocations = report.rows.length > 1;
  const notices = (
    <>
      <MissingLocationsNotice reason="noEnergy" locations={report.total.missingLocations} />
      <GapNotices report={report} />
    </>
  );
  return (
    <>
      <ScorecardTiles report={report} />
      <CardPair>
        <MonthlyEnergyCard report={report} />
        {hasMultipleLocations ? (
          <Card
            title={t('byLocation')}
            subtitle={report.isRunning ? t('scorecard.runningHint') : undefined}
            style={cardPairStyles.wide}
          >
            <MonthComparisonTable report={report} />
            {notices}
          </Card>
        ) : (
          <EnergyDetailCard report={report} style={cardPairStyles.wide}>
            {notices}
          </EnergyDetailCard>
        )}
      </CardPair>
      {report.isRunning && (
        <Card title={t('scorecard.sameDays')} subtitle={t('scorecard.sameDaysHint')}>
          <SameDaysTable report={report} />
        </Card>
      )}
      {hasMultipleLocations && <EnergyDetailCard report={report} />}
    </>
  );
}
