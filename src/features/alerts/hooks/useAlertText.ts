import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Alert } from '@watthall/core/alerts/schemas';

/** Returns a function that gives an alert's text, for its row and its toast. */
export function useAlertText() {
  const { t } = useTranslation(['alerts', 'measurements']);
  const { formatDateTime } = useFormatters();
  const { formatReading } = useMeasurementText();

  return useCallback(
    ({ kind, subjectName, locationName, ts, reading }: Alert) => {
      const readingText =
        reading &&
        reading.metric !== 'state' &&
        `${t(`measurements:metrics.${reading.metric}`)} ${formatReading(reading.metric, reading.value)}`;
      return {
        title: t(`titles.${kind}`, { name: subjectName }),
        detail: [locationName, formatDateTime(ts), readingText].filter(Boolean).join(' · '),
      };
    },
    [t, formatDateTime, formatReading],
  );
}
