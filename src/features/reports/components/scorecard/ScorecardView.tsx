import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';

import { CardPair, cardPairStyles } from '../CardPair';
import { EnergyOriginCard } from '../EnergyOriginCard';
import { GapNotices } from '../GapNotices';
import { MissingLocationsNotice } from '../MissingLocationsNotice';
import type { ReportViewProps } from '../reportViewProps';
import { MonthlyEnergyCard } from './MonthlyEnergyCard';
import { EnergyDetailTable, MonthComparisonTable, SameDaysTable } from './ScorecardTables';
import { ScorecardTiles } from './ScorecardTiles';

export function ScorecardView({ report }: ReportViewProps<'scorecard'>) {
  const { t } = useTranslation('reports');
  return (
    <>
      <ScorecardTiles report={report} />
      <CardPair>
        <MonthlyEnergyCard report={report} />
        <Card
          title={t('byLocation')}
          subtitle={report.isRunning ? t('scorecard.runningHint') : undefined}
          style={cardPairStyles.wide}
        >
          <MonthComparisonTable report={report} />
          <MissingLocationsNotice reason="noEnergy" locations={report.total.missingLocations} />
          <GapNotices report={report} />
        </Card>
      </CardPair>
      {report.isRunning && (
        <Card title={t('scorecard.sameDays')} subtitle={t('scorecard.sameDaysHint')}>
          <SameDaysTable report={report} />
        </Card>
      )}
      <EnergyOriginCard>
        <EnergyDetailTable report={report} />
      </EnergyOriginCard>
    </>
  );
}
