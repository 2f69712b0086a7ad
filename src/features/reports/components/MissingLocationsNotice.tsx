import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import type { LocationRef } from '@watthall/core/reports/responses/common';

interface MissingLocationsNoticeProps {
  locations: LocationRef[];
  reason: 'noEnergy' | 'noAirReadings' | 'noData';
}

export function MissingLocationsNotice({ locations, reason }: MissingLocationsNoticeProps) {
  const { t } = useTranslation('reports');
  if (locations.length === 0) return null;
  const names = locations.map(({ locationName }) => locationName).join(', ');
  return <Notice tone="warning">{t(`missing.${reason}`, { names })}</Notice>;
}
