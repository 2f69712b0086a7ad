import { useTranslation } from 'react-i18next';

import { useBills } from '@/features/bills/hooks/useBills';
import { useEnergyMixes } from '@/features/energyMix/hooks/useEnergyMixes';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useSocialRecords } from '@/features/social/hooks/useSocialRecords';
import { useFormatters } from '@/lib/format/useFormatters';
import { findMixOnDate, getBlendedFactor } from '@watthall/core/energyMix/mixes';

import type { SettingsSection } from '../sections';
import { sumWeeklyOpenHours } from '../services/hoursForm';

/** One line on what each section holds; undefined until its data has loaded. */
export function useSectionSummaries(): Record<SettingsSection, string | undefined> {
  const { t } = useTranslation(['locationSettings', 'energyMix']);
  const { formatDate, formatNumber, formatQuantity } = useFormatters();
  const { id, floorAreaM2, timeZone, hours, closedDays } = useCurrentLocation();
  const today = useLive().localTime.slice(0, 10);
  const mixes = useEnergyMixes(id).data;
  const bills = useBills(id).data;
  const socialRecords = useSocialRecords(id).data;

  const floorArea = floorAreaM2 ? formatQuantity(floorAreaM2, 'm²') : t('summaries.noFloorArea');
  const currentMix = findMixOnDate(mixes ?? [], today);
  const latestBill = bills?.at(-1);
  const latestRecord = socialRecords?.at(-1);
  const emptySummary = t('summaries.empty');
  return {
    general: `${timeZone} · ${floorArea}`,
    hours: t('summaries.hours', { hours: formatNumber(sumWeeklyOpenHours(hours)) }),
    closedDays: t('summaries.closedDays', {
      count: closedDays.filter((period) => period.to >= today).length,
    }),
    energyMix: currentMix
      ? t('energyMix:factor', { factor: formatNumber(getBlendedFactor(currentMix.sources), 3) })
      : mixes && t('summaries.noMix'),
    bills: latestBill
      ? t('summaries.bills', { date: formatDate(latestBill.to) })
      : bills && emptySummary,
    social: latestRecord
      ? t('summaries.social', { year: latestRecord.year })
      : socialRecords && emptySummary,
  };
}
