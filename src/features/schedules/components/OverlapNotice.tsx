import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import type { DraftOverlap } from '@watthall/core/schedules/draftOverlaps';

import { useOverlapText } from '../hooks/useOverlapText';

/** Describes the first overlap and counts the others. */
export function OverlapNotice({ overlaps }: { overlaps: DraftOverlap[] }) {
  const { t } = useTranslation('schedules');
  const { describeOverlap } = useOverlapText();
  const [overlap, ...otherOverlaps] = overlaps;
  if (!overlap) return null;
  return (
    <Notice tone="danger">
      {describeOverlap(overlap)}
      {otherOverlaps.length > 0 && ` ${t('overlap.more', { count: otherOverlaps.length })}`}
    </Notice>
  );
}
