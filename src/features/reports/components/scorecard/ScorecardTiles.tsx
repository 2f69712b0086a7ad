import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Columns } from '@/shared/components/Columns';
import { StatTile } from '@/shared/components/StatTile';
import { addMonths } from '@watthall/core/reports/periods';
import type { ScorecardReport } from '@watthall/core/reports/responses/scorecard';

import { useReportText } from '../../hooks/useReportText';
import { CoverageTile } from '../CoverageTile';

export function ScorecardTiles({
  report: { total, rows, isRunning },
}: {
  report: ScorecardReport;
}) {
  const { t } = useTranslation('reports');
  const { formatDate, formatNumber, formatPercentChange } = useFormatters();
  const { formatAmount, formatShare } = useReportText();
  const monthName = formatDate(total.month, 'month');

  function describeChange(): string {
    if (total.changePct === null) return t('scorecard.noComparison');
    const parts: string[] = [
      t('scorecard.change', { change: formatPercentChange(total.changePct) }),
    ];
    if (total.sameDaysChangePct !== null) {
      parts.push(
        t('scorecard.sameDaysChange', { change: formatPercentChange(total.sameDaysChangePct) }),
      );
    }
    if (rows.length > 1 && total.likeForLikeChangePct !== null) {
      parts.push(
        t('scorecard.likeForLike', { change: formatPercentChange(total.likeForLikeChangePct) }),
      );
    }
    // No-break spaces keep each label with its value and unit.
    return parts.map((part) => part.replaceAll(' ', '\u00a0')).join(' · ');
  }

  function describeFloorArea(): string {
    const withAreaCount = rows.filter((row) => row.floorAreaM2 !== null).length;
    if (withAreaCount === 0) return t('scorecard.noFloorArea');
    if (rows.length === 1)
      return t('scorecard.floorArea', { area: formatNumber(rows[0]?.floorAreaM2) });
    const key =
      withAreaCount === total.floorAreaLocationCount
        ? 'scorecard.floorAreaCount'
        : 'scorecard.floorAreaAndEnergyCount';
    return t(key, { includedCount: total.floorAreaLocationCount, locationCount: rows.length });
  }

  return (
    <Columns>
      <StatTile
        testID="scorecard-total"
        label={isRunning ? t('scorecard.monthSoFar', { month: monthName }) : monthName}
        value={formatAmount(total.thisMonthKwh)}
        unit="kWh"
        caption={
          total.closedPct === null
            ? undefined
            : t('scorecard.usedWhileClosed', { share: formatShare(total.closedPct) })
        }
      />
      <StatTile
        label={formatDate(addMonths(total.month, -1), 'month')}
        value={formatAmount(total.lastMonthKwh)}
        unit="kWh"
        caption={describeChange()}
      />
      <StatTile
        label={t('scorecard.intensity')}
        value={formatAmount(total.kwhPerM2)}
        unit="kWh/m²"
        caption={describeFloorArea()}
      />
      <CoverageTile
        coveragePct={total.coveragePct}
        caption={t(isRunning ? 'coverage.ofMonthSoFar' : 'coverage.ofMonth')}
      />
    </Columns>
  );
}
