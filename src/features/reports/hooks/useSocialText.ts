import { useTranslation } from 'react-i18next';

import { UNIT_SYMBOLS } from '@/features/social/unitSymbols';
import { useFormatters } from '@/lib/format/useFormatters';
import type { SocialTotal } from '@watthall/core/reports/responses/social';
import type { SocialUnit } from '@watthall/core/social/catalogue';
import { isSocialIndicator } from '@watthall/core/social/indicators';

export function useSocialText() {
  const { t } = useTranslation('reports');
  const { formatDate, formatNumber, formatPercent, formatQuantity } = useFormatters();

  function getIndicatorLabel({ indicator, isCustom }: SocialTotal): string {
    return !isCustom && isSocialIndicator(indicator)
      ? t(`social.indicators.${indicator}`)
      : indicator;
  }

  function formatSocialValue(value: SocialTotal['value'], unit: SocialUnit | null): string {
    if (typeof value === 'string') return unit === 'date' ? formatDate(value) : value;
    if (unit === 'percent') return formatPercent(value, 1);
    const symbol = unit && UNIT_SYMBOLS[unit];
    return symbol ? formatQuantity(value, symbol) : formatNumber(value);
  }

  return { getIndicatorLabel, formatSocialValue };
}
