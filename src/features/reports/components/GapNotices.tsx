import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import type { GapList } from '@watthall/core/reports/responses/common';

function GapListSheet({ gaps, gapCount, onClose }: GapList & { onClose: () => void }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatDateTime } = useFormatters();
  return (
    <Sheet
      title={t('gaps.title')}
      subtitle={t('gaps.explanation')}
      onClose={onClose}
      notice={
        gapCount > gaps.length && (
          <Notice>{t('gaps.truncated', { listedCount: gaps.length, gapCount })}</Notice>
        )
      }
    >
      <View>
        {gaps.map((gap) => (
          <ListRow
            key={`${gap.sourceId}:${gap.metric}:${gap.kind}:${gap.start}`}
            title={[gap.locationName, gap.sourceName, t(`measurements:metrics.${gap.metric}`)].join(
              ' · ',
            )}
            subtitle={`${formatDateTime(gap.start, 'medium')} – ${formatDateTime(gap.end, 'medium')}`}
            trailing={
              <Badge
                tone={gap.kind === 'gap' ? 'warning' : 'info'}
                label={t(`gaps.kinds.${gap.kind}`)}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Names the longest gap and the first reset, and links to the full list. */
export function GapNotices({ report: { gaps, gapCount } }: { report: GapList }) {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const namedGaps = ['gap', 'reset'].flatMap((kind) => gaps.find((gap) => gap.kind === kind) ?? []);
  const listAction =
    gapCount > namedGaps.length
      ? { label: t('gaps.showAll', { gapCount }), onPress: () => setIsListOpen(true) }
      : undefined;

  return (
    <>
      {namedGaps.map((gap, index) => (
        <Notice
          key={gap.kind}
          tone={gap.kind === 'gap' ? 'warning' : 'info'}
          action={index === 0 ? listAction : undefined}
        >
          {t(`gaps.notices.${gap.kind}`, {
            location: gap.locationName,
            source: gap.sourceName,
            start: formatDateTime(gap.start),
            end: formatDateTime(gap.end),
          })}
        </Notice>
      ))}
      {isListOpen && (
        <GapListSheet gaps={gaps} gapCount={gapCount} onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
}
