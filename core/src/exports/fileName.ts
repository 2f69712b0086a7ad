import type { DateRange } from '../reports/periods';

export function buildFileName(subject: string, range: DateRange, extension: 'csv' | 'zip'): string {
  return `watthall-${subject}-${range.from}-to-${range.to}.${extension}`;
}
