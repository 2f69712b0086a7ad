import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Notice } from '@/shared/components/Notice';
import type { ControllerOperation } from '@watthall/core/controllers/schemas';

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'time' },
  completed: { tone: 'success' },
  timedOut: { tone: 'danger' },
} as const;

/** The progress or outcome of the latest restart or full sync. */
export function OperationNotice({ operation }: { operation: ControllerOperation }) {
  const { t } = useTranslation('controllers');
  const { formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const { kind, status, requestedAt, completedAt } = operation;
  const time = formatNearbyTime(completedAt ?? requestedAt, localTime);
  return (
    <Notice {...STATUS_APPEARANCES[status]}>{t(`operations.${kind}.${status}`, { time })}</Notice>
  );
}
