import type { ReportMetric } from '@watthall/core/reports/schemas';

/** Summed over time. The other metrics are averaged. */
export const SUMMED_METRICS: ReportMetric[] = ['kWh', 'kWhExport', 'co2Kg'];

/** Include billed energy by day and by month. */
export const BILLABLE_METRICS: ReportMetric[] = ['kWh', 'co2Kg'];
