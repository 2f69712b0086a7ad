import { useFormatters } from '@/lib/format/useFormatters';

/** Formats a range as "1 Jan – 31 Jan 2025", with both years only if they differ. */
export function useDateRangeFormatter() {
  const { formatDate } = useFormatters();
  return function formatDateRange(from: string, to: string): string {
    if (from === to) return formatDate(to);
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    return `${formatDate(from, isSameYear ? 'dayMonth' : 'medium')} – ${formatDate(to)}`;
  };
}
