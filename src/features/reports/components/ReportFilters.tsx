import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MultiSelect } from '@/shared/components/MultiSelect';
import { Row } from '@/shared/components/Row';
import { Segments } from '@/shared/components/Segments';
import { Select } from '@/shared/components/Select';
import { useLayout } from '@/shared/hooks/useLayout';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Location } from '@watthall/core/locations/schemas';
import {
  REPORT_INTERVALS,
  REPORT_KINDS,
  REPORT_METRIC_UNITS,
  REPORT_METRICS,
} from '@watthall/core/reports/schemas';

import { useReportText } from '../hooks/useReportText';
import type { ReportSettings } from '../services/reportSettings';
import { LocationPicker } from './LocationPicker';
import { DateRangePicker, MonthPicker, YearPicker } from './PeriodPickers';

const PERIOD_PICKERS = {
  scorecard: MonthPicker,
  co2: DateRangePicker,
  health: DateRangePicker,
  social: YearPicker,
  custom: DateRangePicker,
};

interface ReportFiltersProps {
  settings: ReportSettings;
  onChange: (changes: Partial<ReportSettings>) => void;
  today: string;
  /** `undefined` hides the location picker. */
  selectableLocations: Location[] | undefined;
  /** Further controls, after the filters. */
  children?: ReactNode;
}

export function ReportFilters({
  settings,
  onChange,
  today,
  selectableLocations,
  children,
}: ReportFiltersProps) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { isPhone } = useLayout();
  const { standardOptions } = useMeasurementText();
  const { getMetricLabel } = useReportText();
  const PeriodPicker = PERIOD_PICKERS[settings.kind];
  const fieldProps = { hideLabel: true, style: isPhone && styles.grow };
  const metricCount = settings.metrics.length;

  return (
    <Row style={styles.toolbar}>
      <Segments
        label={t('kind')}
        options={REPORT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        value={settings.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Row style={isPhone && styles.grow}>
        {selectableLocations && (
          <LocationPicker
            {...fieldProps}
            locations={selectableLocations}
            value={settings.locationIds}
            onChange={(locationIds) => onChange({ locationIds })}
          />
        )}
        <PeriodPicker
          {...fieldProps}
          today={today}
          value={settings.range}
          onChange={(range) => onChange({ range })}
        />
        {settings.kind === 'health' && (
          <Select
            {...fieldProps}
            label={t('measurements:standard')}
            options={standardOptions}
            value={settings.standard}
            onChange={(standard) => onChange({ standard })}
          />
        )}
        {settings.kind === 'custom' && (
          <>
            <MultiSelect
              {...fieldProps}
              label={t('custom.metricsLabel')}
              options={REPORT_METRICS.map((metric) => ({
                value: metric,
                label: getMetricLabel(metric),
                description: REPORT_METRIC_UNITS[metric],
              }))}
              value={settings.metrics}
              summary={metricCount > 1 ? t('custom.metricCount', { metricCount }) : undefined}
              onChange={(metrics) => onChange({ metrics })}
            />
            <Select
              {...fieldProps}
              label={t('custom.interval')}
              options={REPORT_INTERVALS.map((interval) => ({
                value: interval,
                label: t(`custom.intervals.${interval}`),
              }))}
              value={settings.interval}
              onChange={(interval) => onChange({ interval })}
            />
          </>
        )}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  grow: { flexGrow: 1 },
});
