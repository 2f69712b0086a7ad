import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Notice } from '@/shared/components/Notice';
import { StatTile } from '@/shared/components/StatTile';
import { Text } from '@/shared/components/Text';
import type { CustomFigures } from '@watthall/core/reports/responses/custom';
import { REPORT_METRIC_UNITS } from '@watthall/core/reports/schemas';

import { useCustomText } from '../../hooks/useCustomText';
import { useReportText } from '../../hooks/useReportText';
import { BILLABLE_METRICS, SUMMED_METRICS } from '../../services/customMetrics';
import { CardPair, cardPairStyles } from '../CardPair';
import { GapNotices } from '../GapNotices';
import { MissingLocationsNotice } from '../MissingLocationsNotice';
import type { ReportViewProps } from '../reportViewProps';
import { MetricChart } from './MetricChart';
import { MetricTable } from './MetricTable';

const ORIGIN_FIELDS = ['measuredKwh', 'estimatedKwh', 'billedKwh'] as const;

export function CustomView({ report, settings: { interval, metrics } }: ReportViewProps<'custom'>) {
  const { t } = useTranslation('reports');
  const { formatAmount, formatShare, getMetricLabel } = useReportText();
  const { formatValue } = useCustomText(interval);
  const energySummary = report.summary.find(({ metric }) => metric === 'kWh');

  function describeSummary({ metric, coveragePct }: CustomFigures): string {
    const aggregation = t(SUMMED_METRICS.includes(metric) ? 'total' : 'custom.mean');
    return `${aggregation} · ${t('coverage.share', { share: formatShare(coveragePct) })}`;
  }

  return (
    <>
      <Columns>
        {report.summary.map((summary) => (
          <StatTile
            key={summary.metric}
            testID={`custom-${summary.metric}`}
            label={getMetricLabel(summary.metric)}
            value={formatValue(summary.metric, summary.value)}
            unit={REPORT_METRIC_UNITS[summary.metric]}
            caption={describeSummary(summary)}
          />
        ))}
        {energySummary &&
          ORIGIN_FIELDS.map((field) => (
            <StatTile
              key={field}
              label={t(`origins.tileLabels.${field}`)}
              value={formatAmount(energySummary[field])}
              unit="kWh"
              caption={t(`origins.hints.${field}`)}
            />
          ))}
      </Columns>
      {interval === 'hour' && metrics.some((metric) => BILLABLE_METRICS.includes(metric)) && (
        <Notice>{t('custom.noHourlyBills')}</Notice>
      )}
      {report.summary.map(({ metric, missingLocations }) => {
        const rows = report.rows.filter((row) => row.metric === metric);
        return (
          <CardPair key={metric}>
            <Card
              title={getMetricLabel(metric)}
              subtitle={metric === 'co2Kg' ? t('co2.electricityOnly') : undefined}
              actions={<Text variant="caption">{REPORT_METRIC_UNITS[metric]}</Text>}
              style={cardPairStyles.narrow}
            >
              <MetricChart
                metric={metric}
                interval={interval}
                rows={rows}
                totals={report.total.filter((total) => total.metric === metric)}
                closedIntervals={report.closedIntervals}
              />
              <MissingLocationsNotice reason="noData" locations={missingLocations} />
            </Card>
            <Card style={cardPairStyles.wide}>
              <MetricTable metric={metric} interval={interval} rows={rows} />
            </Card>
          </CardPair>
        );
      })}
      <GapNotices report={report} />
    </>
  );
}
