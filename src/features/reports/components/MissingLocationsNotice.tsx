import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import type { LocationRef } from '@watthall/core/reports/responses/common';

import { useReportText } from '../hooks/useReportText';

interface MissingLocationsNoticeProps {
  locations: LocationRef[];
  reason: 'noEnergy' | 'noAirReadings' | 'noData';
}

export function MissingLocationsNotice({ locations, reason }: MissingLocationsNoticeProps) {
  const { t } = useTranslation('reports');
  const { formatLocationNames } = useReportText();
  if (locations.length === 0) return null;
  return (
    <Notice tone="warning">
      {t(`missing.${reason}`, { names: formatLocationNames(locations) })}
    </Notice>
  );
}
