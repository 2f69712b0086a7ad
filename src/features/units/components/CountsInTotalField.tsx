import { useTranslation } from 'react-i18next';

import type { CommonFieldProps } from '@/shared/components/Field';
import { SegmentsField } from '@/shared/components/SegmentsField';

const ANSWERS = ['yes', 'no'] as const;

interface CountsInTotalFieldProps extends CommonFieldProps {
  /** `null` until answered: either default would silently falsify the location's total. */
  value: boolean | null;
  onChange: (value: boolean) => void;
}

export function CountsInTotalField({ value, onChange, ...fieldProps }: CountsInTotalFieldProps) {
  const { t } = useTranslation('units');
  const selectedAnswer = value ? 'yes' : 'no';
  return (
    <SegmentsField
      {...fieldProps}
      options={ANSWERS.map((answer) => ({ value: answer, label: t(`meter.${answer}`) }))}
      value={value === null ? null : selectedAnswer}
      onChange={(answer) => onChange(answer === 'yes')}
    />
  );
}
