import { useTranslation } from 'react-i18next';

import { useSocialValueText } from '@/features/social/hooks/useSocialValueText';
import { useFormatters } from '@/lib/format/useFormatters';
import type { SocialTotal } from '@watthall/core/reports/responses/social';
import type { SocialUnit } from '@watthall/core/social/catalogue';
import { isSocialIndicator, SOCIAL_INDICATORS } from '@watthall/core/social/indicators';

/** Every other indicator has the label of the field from which it is derived. */
const INDICATORS_WITH_OWN_LABEL = [
  'injuriesPerMillionHours',
  'wasteDivertedPct',
  'trainingHoursPerEmployee',
] as const;

export function useSocialText() {
  const { t } = useTranslation(['reports', 'social']);
  const { formatPercent } = useFormatters();
  const { formatEntryValue } = useSocialValueText();

  function getIndicatorLabel({ indicator, isCustom }: SocialTotal): string {
    if (isCustom || !isSocialIndicator(indicator)) return indicator;
    const labelKey = INDICATORS_WITH_OWN_LABEL.find((name) => name === indicator);
    return labelKey
      ? t(`social.indicators.${labelKey}`)
      : t(`social:fields.${SOCIAL_INDICATORS[indicator].field}`);
  }

  function formatSocialValue(value: SocialTotal['value'], unit: SocialUnit | null): string {
    const isShare = unit === 'percent' && typeof value === 'number';
    return isShare ? formatPercent(value, 1) : formatEntryValue(value, unit);
  }

  return { getIndicatorLabel, formatSocialValue };
}
