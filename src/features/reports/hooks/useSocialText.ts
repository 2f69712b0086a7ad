import { useTranslation } from 'react-i18next';

import { useSocialValueText } from '@/features/social/hooks/useSocialValueText';
import { useFormatters } from '@/lib/format/useFormatters';
import type { SocialTotal } from '@watthall/core/reports/responses/social';
import type { SocialUnit } from '@watthall/core/social/catalogue';
import { isSocialIndicator } from '@watthall/core/social/indicators';

export function useSocialText() {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatters();
  const { formatEntryValue } = useSocialValueText();

  function getIndicatorLabel({ indicator, isCustom }: SocialTotal): string {
    return !isCustom && isSocialIndicator(indicator)
      ? t(`social.indicators.${indicator}`)
      : indicator;
  }

  function formatSocialValue(value: SocialTotal['value'], unit: SocialUnit | null): string {
    const isShare = unit === 'percent' && typeof value === 'number';
    return isShare ? formatPercent(value, 1) : formatEntryValue(value, unit);
  }

  return { getIndicatorLabel, formatSocialValue };
}
