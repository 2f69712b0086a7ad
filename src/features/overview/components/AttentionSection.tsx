import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation, type LocationTab } from '@/features/locations/services/locationRoutes';
import { UNIT_TABS } from '@/features/units/unitTypes';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import {
  listAttentionItems,
  type AttentionItem,
  type AttentionReason,
} from '@watthall/core/live/attention';

import { ExpandableSection } from './ExpandableSection';

const REASON_STYLES: Record<AttentionReason, { icon: IconName; tone: Tone }> = {
  controllerOffline: { icon: 'hardware-chip', tone: 'danger' },
  writeFailed: { icon: 'alert-circle', tone: 'danger' },
  onWhileClosed: { icon: 'moon', tone: 'warning' },
  unreachable: { icon: 'time', tone: 'neutral' },
  neverSeen: { icon: 'time', tone: 'neutral' },
  notConnected: { icon: 'unlink', tone: 'neutral' },
};

const SUBJECT_TABS: Record<AttentionItem['subjectKind'], LocationTab> = {
  controller: 'controllers',
  ...UNIT_TABS,
};

export function AttentionSection() {
  const { t } = useTranslation('overview');
  const { formatAge, formatNearbyTime, formatTime } = useFormatters();
  const location = useCurrentLocation();
  const live = useLive();

  function renderItem({ reason, subjectKind, subjectId, subjectName, time }: AttentionItem) {
    const timeText = formatNearbyTime(time, live.localTime);
    const age = live.isStale ? timeText : formatAge(time, live.localTime);
    return (
      <ListRow
        key={subjectId}
        {...REASON_STYLES[reason]}
        title={subjectName}
        subtitle={t(`attention.${reason}`, { time: timeText, age })}
        onPress={() => openLocation(location.id, SUBJECT_TABS[subjectKind], subjectId)}
      />
    );
  }

  return (
    <ExpandableSection
      title={t('attention.title')}
      emptyMessage={
        live.isStale
          ? t('attention.emptyWhileStale', { time: formatTime(live.localTime) })
          : t('attention.empty')
      }
      items={listAttentionItems(live)}
      renderItem={renderItem}
    />
  );
}
