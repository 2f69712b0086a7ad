import { useFormatters } from '@/lib/format/useFormatters';
import type { SocialUnit } from '@watthall/core/social/catalogue';

import { UNIT_SYMBOLS } from '../unitSymbols';

export function useSocialValueText() {
  const { formatDate, formatNumber, formatQuantity } = useFormatters();

  function formatEntryValue(
    value: number | string | null | undefined,
    unit: SocialUnit | null,
  ): string {
    if (typeof value === 'string') return unit === 'date' ? formatDate(value) : value;
    const symbol = unit && UNIT_SYMBOLS[unit];
    return symbol ? formatQuantity(value, symbol) : formatNumber(value);
  }

  return { formatEntryValue };
}
