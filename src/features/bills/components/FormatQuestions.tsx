import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { SegmentsField } from '@/shared/components/SegmentsField';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type ImportFormat,
  type ImportProblem,
} from '@watthall/core/bills/schemas';

interface QuestionProps<Convention extends string> {
  label: string;
  /** Its details hold the cell's value under each convention that is still possible. */
  problem: ImportProblem;
  conventions: readonly Convention[];
  formatCandidate: (candidate: string | number, convention: Convention) => string;
  value: Convention | undefined;
  onChange: (convention: Convention) => void;
}

function Question<Convention extends string>({
  label,
  problem,
  conventions,
  formatCandidate,
  value,
  onChange,
}: QuestionProps<Convention>) {
  const options = conventions.flatMap((convention) => {
    const candidate = problem.details[convention];
    return candidate === undefined
      ? []
      : [{ value: convention, label: formatCandidate(candidate, convention) }];
  });
  return (
    <SegmentsField label={label} options={options} value={value ?? null} onChange={onChange} />
  );
}

interface FormatQuestionsProps {
  problems: ImportProblem[];
  format: ImportFormat;
  onChange: (format: ImportFormat) => void;
}

/** Asks about the file's first ambiguous date and number. Each answer applies to the whole file. */
export function FormatQuestions({ problems, format, onChange }: FormatQuestionsProps) {
  const { t } = useTranslation('bills');
  const { formatDate, formatNumber } = useFormatters();
  const dateProblem = problems.find((problem) => problem.code === 'ambiguousDate');
  const numberProblem = problems.find((problem) => problem.code === 'ambiguousNumber');

  /** Avoids three digits after a mark, which would be as ambiguous as the cell. */
  function formatKwh(kwh: number): string {
    return Number.isInteger(kwh)
      ? `${kwh} kWh`
      : t('import.approximateKwh', { kwh: formatNumber(kwh, 1) });
  }

  return (
    <>
      {dateProblem && (
        <Question
          label={t('import.dateQuestion', {
            value: String(dateProblem.details.value),
            row: dateProblem.row,
          })}
          problem={dateProblem}
          conventions={DATE_ORDERS}
          formatCandidate={(date, order) =>
            t(`import.dateOrders.${order}`, { date: formatDate(String(date)) })
          }
          value={format.dateOrder}
          onChange={(dateOrder) => onChange({ ...format, dateOrder })}
        />
      )}
      {numberProblem && (
        <Question
          label={t('import.numberQuestion', {
            value: String(numberProblem.details.value),
            row: numberProblem.row,
          })}
          problem={numberProblem}
          conventions={DECIMAL_MARKS}
          formatCandidate={(kwh) => formatKwh(Number(kwh))}
          value={format.decimalMark}
          onChange={(decimalMark) => onChange({ ...format, decimalMark })}
        />
      )}
    </>
  );
}
