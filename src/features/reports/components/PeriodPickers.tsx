import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommonFieldProps } from '@/shared/components/Field';
import { Select } from '@/shared/components/Select';
import {
  addMonths,
  getMonth,
  getMonthRange,
  getPresetRange,
  getYear,
  PERIOD_PRESETS,
  type DateRange,
} from '@watthall/core/reports/periods';

import { useReportText } from '../hooks/useReportText';
import { getYearRange, isSameRange } from '../services/reportSettings';
import { DateRangeSheet } from './DateRangeSheet';

const SELECTABLE_YEAR_COUNT = 8;
const OTHER_DATES = 'otherDates';

interface PeriodPickerProps extends Omit<CommonFieldProps, 'label'> {
  today: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

interface RangeSelectProps extends PeriodPickerProps {
  ranges: DateRange[];
  /** Adds the option "Other dates". */
  onChooseDates?: () => void;
}

function getRangeKey({ from, to }: DateRange): string {
  return `${from}/${to}`;
}

function RangeSelect({
  ranges,
  today,
  value,
  onChange,
  onChooseDates,
  ...fieldProps
}: RangeSelectProps) {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useReportText();
  const listedRanges = ranges.some((range) => isSameRange(range, value))
    ? ranges
    : [...ranges, value];
  const presetLabels = new Map(
    PERIOD_PRESETS.map((preset) => [
      getRangeKey(getPresetRange(preset, today)),
      t(`period.presets.${preset}`),
    ]),
  );
  const options = listedRanges.map((range) => ({
    value: getRangeKey(range),
    label: formatPeriod(range),
    description: presetLabels.get(getRangeKey(range)),
  }));

  function selectOption(key: string) {
    const range = listedRanges.find((candidate) => getRangeKey(candidate) === key);
    if (range) onChange(range);
    else onChooseDates?.();
  }

  return (
    <Select
      {...fieldProps}
      label={t('period.label')}
      options={
        onChooseDates
          ? [...options, { value: OTHER_DATES, label: t('period.otherDates') }]
          : options
      }
      value={getRangeKey(value)}
      onChange={selectOption}
    />
  );
}

export function MonthPicker(props: PeriodPickerProps) {
  const ranges = Array.from({ length: SELECTABLE_YEAR_COUNT * 12 }, (_, index) =>
    getMonthRange(addMonths(getMonth(props.today), -index)),
  );
  return <RangeSelect {...props} ranges={ranges} />;
}

export function YearPicker(props: PeriodPickerProps) {
  const ranges = Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, index) =>
    getYearRange(getYear(props.today) - index),
  );
  return <RangeSelect {...props} ranges={ranges} />;
}

/** This and last month, quarter and year, or any dates. */
export function DateRangePicker(props: PeriodPickerProps) {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const ranges = PERIOD_PRESETS.map((preset) => getPresetRange(preset, props.today));
  return (
    <>
      <RangeSelect {...props} ranges={ranges} onChooseDates={() => setIsChoosingDates(true)} />
      {isChoosingDates && (
        <DateRangeSheet
          initialRange={props.value}
          onApply={props.onChange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
