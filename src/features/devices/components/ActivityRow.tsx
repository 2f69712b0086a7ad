import { useTranslation } from 'react-i18next';

import { useActionText } from '@/features/commands/hooks/useActionText';
import { useFormatters } from '@/lib/format/useFormatters';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Cause } from '@watthall/core/devices/control';
import type { ActivityEntry } from '@watthall/core/devices/schemas';

import { USAGE_ICONS } from '../icons';

const CAUSE_ICONS: Record<Cause['kind'], IconName> = {
  command: 'person',
  hold: 'hand-left',
  holdEnd: 'hand-left-outline',
  rule: USAGE_ICONS.rule.icon,
  ruleEnd: USAGE_ICONS.rule.icon,
  schedule: USAGE_ICONS.schedule.icon,
  sweep: 'timer',
  atDevice: 'toggle',
  initial: 'flag',
};

export function ActivityRow({ entry, now }: { entry: ActivityEntry; now: string }) {
  const { t } = useTranslation(['devices', 'commands']);
  const { formatDuration, formatNearbyTime } = useFormatters();
  const { formatOutput } = useActionText();
  const { formatReading } = useMeasurementText();
  const { ts, level, until, cause } = entry;

  function describeChange(): string {
    const output =
      cause.limited && level ? t('commands:outputs.limited', { level }) : formatOutput(entry);
    if (!until) return output;
    const duration = formatDuration(Date.parse(until) - Date.parse(ts));
    return t('activity.withDuration', { output, duration });
  }

  function describeCause(): string {
    const { kind, name, reading } = cause;
    if (kind === 'holdEnd' && name) return t('activity.releasedBy', { name });
    const causeText = t(`activity.causes.${kind}`, { name: name ?? t('reason.unknownPerson') });
    if (!reading || reading.metric === 'state') return causeText;
    return `${causeText}, ${formatReading(reading.metric, reading.value)}`;
  }

  return (
    <ListRow
      testID="activity-row"
      icon={CAUSE_ICONS[cause.kind]}
      title={describeChange()}
      subtitle={`${formatNearbyTime(ts, now)} · ${describeCause()}`}
    />
  );
}
