import { useTranslation } from 'react-i18next';

import { USAGE_ICONS } from '@/features/devices/icons';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useFormatters } from '@/lib/format/useFormatters';
import { ListRow } from '@/shared/components/ListRow';
import { listNowAndNext, type AutomationEntry } from '@watthall/core/live/nowAndNext';

import { getEntrySubtitle, getEntryTitle } from '../describeAutomationEntry';
import { ExpandableSection } from './ExpandableSection';

function getEntrySubject({ cause, devices }: AutomationEntry) {
  switch (cause.kind) {
    case 'rule':
    case 'ruleEnd':
      return { ...USAGE_ICONS.rule, tab: 'rules', id: cause.id } as const;
    case 'schedule':
    case 'sweep':
      return { ...USAGE_ICONS.schedule, tab: 'schedules', id: cause.id } as const;
    default:
      return { icon: 'hand-left', tone: 'warning', tab: 'devices', id: devices[0].id } as const;
  }
}

export function NowAndNextSection() {
  const { t } = useTranslation('overview');
  const formatters = useFormatters();
  const location = useCurrentLocation();
  const live = useLive();

  function renderEntry(entry: AutomationEntry) {
    const { icon, tone, tab, id } = getEntrySubject(entry);
    return (
      <ListRow
        key={entry.key}
        icon={icon}
        tone={tone}
        title={getEntryTitle(entry, t)}
        subtitle={getEntrySubtitle(entry, live.localTime, formatters, t)}
        onPress={() => openLocation(location.id, tab, id)}
      />
    );
  }

  const isStatusKnown = !live.isStale && live.controllers.every(({ online }) => online);
  return (
    <ExpandableSection
      title={t('now.title')}
      emptyMessage={isStatusKnown ? t('now.empty') : t('now.unknown')}
      items={listNowAndNext(live)}
      renderItem={renderEntry}
    />
  );
}
